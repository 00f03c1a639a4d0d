title: תפילת הדרך
riteFallbacks: {baladi: mizrach}
sections:
  - id: instruction
    instruction:
      mizrach: אומרים פעם ביום, אחרי היציאה מהעיר. בנסיעה של פחות מ־72 דקות רבים נוהגים לדלג על המשפט האחרון, הפותח ב״ברוך אתה״
      sephardi, ashkenazi: אומרים פעם ביום, אחרי היציאה מהעיר. בדרך של פחות מארבעה קילומטרים בערך מחוץ לעיר מדלגים על המשפט האחרון, הפותח ב״ברוך אתה״
  - id: returnInstruction
    instruction: את המילים ״ותחזירנו לשלום״ מוסיפים כשמתכוונים לחזור בו ביום
  - id: opening
    text: יְהִי רָצוֹן מִלְּפָנֶיךָ, יְהֹוָה אֱלֹהֵינוּ וֵאלֹהֵי אֲבוֹתֵינוּ, שֶׁתּוֹלִיכֵנוּ לְשָׁלוֹם, וְתַצְעִידֵנוּ לְשָׁלוֹם, וְתַדְרִיכֵנוּ לְשָׁלוֹם,
  - id: destination
    continues: true
    text:
      mizrach: וְתַגִּיעֵנוּ לִמְחוֹז חֶפְצֵנוּ לְשָׁלוֹם (וְתַחֲזִירֵנוּ לְשָׁלוֹם). וְתַצִּילֵנוּ מִכַּף כָּל אוֹיֵב וְאוֹרֵב בַּדֶּרֶךְ,
      sephardi, ashkenazi: וְתַגִּיעֵנוּ לִמְחוֹז חֶפְצֵנוּ לְחַיִּים וּלְשִׂמְחָה וּלְשָׁלוֹם (וְתַחֲזִירֵנוּ לְשָׁלוֹם). וְתַצִּילֵנוּ מִכַּף כָּל אוֹיֵב וְאוֹרֵב וְלִסְטִים וְחַיּוֹת רָעוֹת בַּדֶּרֶךְ, וּמִכָּל מִינֵי פֻּרְעָנֻיּוֹת הַמִּתְרַגְּשׁוֹת לָבוֹא לָעוֹלָם,
  - id: vetishlach
    continues: true
    text:
      mizrach, sephardi: וְתִשְׁלַח בְּרָכָה בְּמַעֲשֵׂה יָדֵינוּ,
      ashkenazi: (וְתִשְׁלַח בְּרָכָה בְּמַעֲשֵׂה יָדֵינוּ),
  - id: closing
    continues: true
    text: וְתִתְּנֵנוּ לְחֵן וּלְחֶסֶד וּלְרַחֲמִים בְּעֵינֶיךָ וּבְעֵינֵי כָל רוֹאֵינוּ, וְתִשְׁמַע קוֹל תַּחֲנוּנֵינוּ, כִּי אֵל שׁוֹמֵעַ תְּפִלָּה וְתַחֲנוּן אָתָּה. בָּרוּךְ אַתָּה יְהֹוָה, שׁוֹמֵעַ תְּפִלָּה.
  - id: versesHeading
    heading: פסוקים לשמירה בדרך
  - id: versesInstruction
    instruction: יש מוסיפים
  - id: veyaakov
    scripture: Gen.32.2-3
  - id: vayisau
    rites: [mizrach]
    scripture: Gen.35.5
  - id: lishuatcha
    rites: [mizrach, sephardi]
    scripture: Gen.49.18
  - id: lishuatchaPermutations
    rites: [sephardi]
    continues: true
    text: קִוִּיתִי יְהֹוָה לִישׁוּעָתְךָ. יְהֹוָה לִישׁוּעָתְךָ קִוִּיתִי.
  - id: hinehAnochi
    scripture: Exod.23.20
  - id: hamalachHagoel
    rites: [mizrach]
    scripture: Gen.48.16
  - id: priestlyBlessing
    scripture: Num.6.24-26
  - id: kiMalachav
    rites: [ashkenazi]
    scripture: [Ps.91.11, Ps.121.8]
  - id: ozLeamo
    rites: [sephardi]
    scripture: Ps.29.11
  - id: psalm121
    rites: [sephardi]
    scripture: Ps.121
