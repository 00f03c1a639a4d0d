title: התיקון הכללי
sections:
  - id: openingHeading
    heading: פתיחה
  - id: openingInstruction
    instruction: עשרת המזמורים שקבע רבי נחמן מברסלב, הנאמרים כסדרם. בשבת וביום טוב נוהגים לדלג על ״יהי רצון״ ולפתוח ב״לכו נרננה״
  - id: yehiRatzon
    include: psalmsYehiRatzon
  - id: openingVerses
    scripture: Ps.95.1-3
  - id: hareiniMezamen
    text: הֲרֵינִי {מְזַמֵּן|מְזַמֶּנֶת} אֶת פִּי לְהוֹדוֹת וּלְהַלֵּל וּלְשַׁבֵּחַ אֶת בּוֹרְאִי. לְשֵׁם יִחוּד קֻדְשָׁא בְּרִיךְ הוּא וּשְׁכִינְתֵּהּ, בִּדְחִילוּ וּרְחִימוּ, עַל יְדֵי הַהוּא טָמִיר וְנֶעְלָם, בְּשֵׁם כָּל יִשְׂרָאֵל.
  - id: hareiniMekasher
    text: הֲרֵינִי {מְקַשֵּׁר|מְקַשֶּׁרֶת} עַצְמִי בַּאֲמִירַת הָעֲשָׂרָה מִזְמוֹרִים אֵלּוּ לְכָל הַצַּדִּיקִים הָאֲמִתִּיִּים שֶׁבְּדוֹרֵנוּ, וּלְכָל הַצַּדִּיקִים הָאֲמִתִּיִּים שׁוֹכְנֵי עָפָר, קְדוֹשִׁים אֲשֶׁר בָּאָרֶץ הֵמָּה, וּבִפְרָט לְרַבֵּנוּ הַקָּדוֹשׁ, צַדִּיק יְסוֹד עוֹלָם, נַחַל נוֹבֵעַ מְקוֹר חָכְמָה, רַבֵּנוּ נַחְמָן בֶּן פֵיגֶא, שֶׁגִּלָּה תִּקּוּן זֶה, זְכוּתוֹ יָגֵן עָלֵינוּ וְעַל כָּל יִשְׂרָאֵל, אָמֵן.
  - id: psalm16Heading
    heading: מזמור טז
  - id: psalm16
    scripture: Ps.16
  - id: psalm32Heading
    heading: מזמור לב
  - id: psalm32
    scripture: Ps.32
  - id: psalm41Heading
    heading: מזמור מא
  - id: psalm41
    scripture: Ps.41
  - id: psalm42Heading
    heading: מזמור מב
  - id: psalm42
    scripture: Ps.42
  - id: psalm59Heading
    heading: מזמור נט
  - id: psalm59
    scripture: Ps.59
  - id: psalm77Heading
    heading: מזמור עז
  - id: psalm77
    scripture: Ps.77
  - id: psalm90Heading
    heading: מזמור צ
  - id: psalm90
    scripture: Ps.90
  - id: psalm105Heading
    heading: מזמור קה
  - id: psalm105
    scripture: Ps.105
  - id: psalm137Heading
    heading: מזמור קלז
  - id: psalm137
    scripture: Ps.137
  - id: psalm150Heading
    heading: מזמור קנ
  - id: psalm150
    scripture: Ps.150
  - id: closingHeading
    heading: פסוקי סיום
  - id: closingVerses
    scripture: [Ps.14.7, Ps.37.39-40]
