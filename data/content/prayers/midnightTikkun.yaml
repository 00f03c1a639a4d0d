title: תיקון חצות
riteFallbacks: {sephardi: mizrach, ashkenazi: mizrach, baladi: mizrach}
sections:
  - id: timeInstruction
    instruction: אומרים אחרי חצות הלילה. אין אומרים תיקון חצות בשבת וביום טוב
  - id: openingHeading
    heading: פתיחה
  - id: openingInstruction
    instruction: בלילה שאין אומרים בו תיקון רחל, מזכירים כאן רק את תיקון לאה
  - id: leshemYichud
    include: leshemYichud
  - id: declaration
    continues: true
    text: הֲרֵינִי {מוּכָן|מוּכָנָה} לוֹמַר תִּקּוּן רָחֵל וְתִקּוּן לֵאָה, כְּמוֹ שֶׁסִּדְּרוּ לָנוּ רַבּוֹתֵינוּ זִכְרוֹנָם לִבְרָכָה, לְתַקֵּן אֶת שָׁרְשָׁם בְּמָקוֹם עֶלְיוֹן, לַעֲשׂוֹת נַחַת רוּחַ לְיוֹצְרֵנוּ וְלַעֲשׂוֹת רְצוֹן בּוֹרְאֵנוּ.
  - id: vihiNoam
    continues: true
    scripture: Ps.90.17
  - id: confessionHeading
    heading: וידוי
  - id: confessionInstruction
    instruction: בימים שאין אומרים בהם תחנון מדלגים על הווידוי
  - id: confession
    include: vidui
  - id: mahNomar
    text: מַה נֹּאמַר לְפָנֶיךָ יוֹשֵׁב מָרוֹם, וּמַה נְּסַפֵּר לְפָנֶיךָ שׁוֹכֵן שְׁחָקִים, הֲלֹא כָל הַנִּסְתָּרוֹת וְהַנִּגְלוֹת אַתָּה יוֹדֵעַ. אַתָּה יוֹדֵעַ רָזֵי עוֹלָם, וְתַעֲלוּמוֹת סִתְרֵי כָל חָי. אַתָּה חוֹפֵשׂ כָּל חַדְרֵי בָטֶן, רוֹאֶה כְלָיוֹת וָלֵב. אֵין דָּבָר נֶעְלָם מִמֶּךָּ, וְאֵין נִסְתָּר מִנֶּגֶד עֵינֶיךָ.
  - id: forgiveness
    text: יְהִי רָצוֹן מִלְּפָנֶיךָ, יְהֹוָה אֱלֹהֵינוּ וֵאלֹהֵי אֲבוֹתֵינוּ, שֶׁתִּמְחֹל לָנוּ אֶת כָּל חַטֹּאתֵינוּ, וּתְכַפֵּר לָנוּ אֶת כָּל עֲוֺנוֹתֵינוּ, וְתִמְחֹל וְתִסְלַח לְכָל פְּשָׁעֵינוּ.

  - id: rachelHeading
    heading: תיקון רחל
  - id: rachelInstruction
    instruction: אין אומרים תיקון רחל בימים שאין אומרים בהם תחנון, בימי ספירת העומר, ובארץ ישראל בשנת השמיטה
  - id: psalm137Heading
    heading: מזמור קלז
  - id: psalm137
    scripture: Ps.137
  - id: psalm79Heading
    heading: מזמור עט
  - id: psalm79
    scripture: Ps.79
  - id: lamentationsHeading
    heading: איכה, פרק ה
  - id: lamentations
    scripture: [Lam.5, Lam.5.21]
  - id: isaiahHeading
    heading: פסוקים מישעיהו
  - id: isaiah63
    scripture: Isa.63.15-18
  - id: isaiah64
    scripture: Isa.64.7-11
  - id: isaiah62
    scripture: Isa.62.6-9
  - id: rachelClosingHeading
    heading: פסוקי סיום
  - id: rachelClosingVerses
    scripture: [Ps.102.14-15, Ps.147.2]

  - id: leahHeading
    heading: תיקון לאה
  - id: leahInstruction
    instruction: כשמדלגים על תיקון רחל, ממשיכים מכאן
  - id: psalm42Heading
    heading: מזמור מב
  - id: psalm42
    scripture: Ps.42
  - id: psalm43Heading
    heading: מזמור מג
  - id: psalm43
    scripture: Ps.43
  - id: psalm20Heading
    heading: מזמור כ
  - id: psalm20Instruction
    instruction: בימים שאין אומרים בהם תחנון מדלגים על מזמור זה
  - id: psalm20
    scripture: Ps.20
  - id: psalm24Heading
    heading: מזמור כד
  - id: psalm24
    scripture: Ps.24
  - id: psalm67Heading
    heading: מזמור סז
  - id: psalm67
    scripture: Ps.67
  - id: psalm111Heading
    heading: מזמור קיא
  - id: psalm111
    scripture: Ps.111
  - id: psalm51Heading
    heading: מזמור נא
  - id: psalm51
    scripture: Ps.51
  - id: adAnaHeading
    heading: עד אנה
  - id: adAnaInstruction
    instruction: בימים שאין אומרים בהם תחנון מדלגים על ״עד אנה״
  - id: adAna
    text: עַד אָנָה בִּכְיָה בְּצִיּוֹן וּמִסְפֵּד בִּירוּשָׁלָיִם. תָּקוּם תְּרַחֵם צִיּוֹן, תִּבְנֶה חוֹמוֹת יְרוּשָׁלָיִם.
  - id: melechRachamanHeading
    heading: מלך רחמן
  - id: melechRachaman
    text: אֱלֹהֵינוּ וֵאלֹהֵי אֲבוֹתֵינוּ, מֶלֶךְ רַחֲמָן רַחֵם עָלֵינוּ, טוֹב וּמֵטִיב הִדָּרֶשׁ לָנוּ. שׁוּבָה עָלֵינוּ בַּהֲמוֹן רַחֲמֶיךָ, בִּגְלַל אָבוֹת שֶׁעָשׂוּ רְצוֹנֶךָ. בְּנֵה בֵיתְךָ כְּבַתְּחִלָּה, כּוֹנֵן בֵּית מִקְדָּשְׁךָ עַל מְכוֹנוֹ, הַרְאֵנוּ בְּבִנְיָנוֹ, שַׂמְּחֵנוּ בְּתִקּוּנוֹ, וְהָשֵׁב שְׁכִינָתְךָ לְתוֹכוֹ, וְהָשֵׁב כֹּהֲנִים לַעֲבוֹדָתָם, וּלְוִיִּם לְדוּכָנָם לְשִׁירָם וּלְזִמְרָם, וְהָשֵׁב יִשְׂרָאֵל לִנְוֵיהֶם. וְשָׁם נַעֲלֶה וְנֵרָאֶה וְנִשְׁתַּחֲוֶה לְפָנֶיךָ.
  - id: returnToLand
    text: יְהִי רָצוֹן מִלְּפָנֶיךָ, יְהֹוָה אֱלֹהֵינוּ וֵאלֹהֵי אֲבוֹתֵינוּ, שֶׁתַּעֲלֵנוּ בְּשִׂמְחָה לְאַרְצֵנוּ, וְתִטָּעֵנוּ בִּגְבוּלֵנוּ, וְשָׁם נַעֲשֶׂה לְפָנֶיךָ אֶת קָרְבְּנוֹת חוֹבוֹתֵינוּ, תְּמִידִים כְּסִדְרָם וּמוּסָפִים כְּהִלְכָתָם.
  - id: psalm126Heading
    heading: מזמור קכו
  - id: psalm126
    scripture: Ps.126
