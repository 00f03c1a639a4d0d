title: לשם ייחוד לפני התפילה
riteFallbacks: {sephardi: mizrach, ashkenazi: mizrach, baladi: mizrach}
sections:
  - id: leshemYichudHeading
    heading: לשם ייחוד
  - id: leshemYichud
    include: leshemYichud
  - id: shacharitInstruction
    instruction: אומרים רק את השורה של התפילה הקרובה. לפני שחרית
  - id: shacharit
    text: הִנֵּה אֲנַחְנוּ בָּאִים לְהִתְפַּלֵּל תְּפִלַּת שַׁחֲרִית, שֶׁתִּקֵּן אַבְרָהָם אָבִינוּ עָלָיו הַשָּׁלוֹם,
  - id: minchahInstruction
    instruction: לפני מנחה
  - id: minchah
    text: הִנֵּה אֲנַחְנוּ בָּאִים לְהִתְפַּלֵּל תְּפִלַּת מִנְחָה, שֶׁתִּקֵּן יִצְחָק אָבִינוּ עָלָיו הַשָּׁלוֹם,
  - id: arvitInstruction
    instruction: לפני ערבית
  - id: arvit
    text: הִנֵּה אֲנַחְנוּ בָּאִים לְהִתְפַּלֵּל תְּפִלַּת עַרְבִית, שֶׁתִּקֵּן יַעֲקֹב אָבִינוּ עָלָיו הַשָּׁלוֹם,
  - id: purposeInstruction
    instruction: וממשיכים
  - id: purpose
    text: עִם כָּל הַמִּצְוֺת הַכְּלוּלוֹת בָּהּ, לְתַקֵּן אֶת שָׁרְשָׁהּ בְּמָקוֹם עֶלְיוֹן, לַעֲשׂוֹת נַחַת רוּחַ לְיוֹצְרֵנוּ, וְלַעֲשׂוֹת רְצוֹן בּוֹרְאֵנוּ.
  - id: vihiNoam
    scripture: Ps.90.17

  - id: hareiniMekabelHeading
    heading: קבלת אהבת ישראל
  - id: hareiniMekabel
    text: הֲרֵינִי {מְקַבֵּל|מְקַבֶּלֶת} עָלַי מִצְוַת עֲשֵׂה שֶׁל וְאָהַבְתָּ לְרֵעֲךָ כָּמוֹךָ, וַהֲרֵינִי {אוֹהֵב|אוֹהֶבֶת} כָּל אֶחָד מִבְּנֵי יִשְׂרָאֵל כְּנַפְשִׁי וּמְאוֹדִי, וַהֲרֵינִי {מְזַמֵּן|מְזַמֶּנֶת} אֶת פִּי לְהִתְפַּלֵּל לִפְנֵי מֶלֶךְ מַלְכֵי הַמְּלָכִים, הַקָּדוֹשׁ בָּרוּךְ הוּא.
