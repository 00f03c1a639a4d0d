# Ends the Edot HaMizrach declaration that follows leshemYichud and names the commandment.
sections:
  - id: letakenShorshahPurpose
    continues: true
    text: לְתַקֵּן אֶת שָׁרְשָׁהּ בְּמָקוֹם עֶלְיוֹן, לַעֲשׂוֹת נַחַת רוּחַ לְיוֹצְרֵנוּ וְלַעֲשׂוֹת רְצוֹן בּוֹרְאֵנוּ.
