title: בדיקת חמץ
season: leaven
riteFallbacks: {baladi: mizrach}
sections:
  - id: searchHeading
    heading: הבדיקה
  - id: searchInstruction
    instruction: בודקים לאור נר בליל י״ד בניסן, אחרי צאת הכוכבים. כשי״ד בניסן חל בשבת, בודקים ביום חמישי בערב.
  - id: searchIntent
    rites: [sephardi]
    sections:
      - id: searchIntentInstruction
        instruction: יש הנוהגים להקדים לברכה
      - id: searchDeclaration
        text: הֲרֵינִי {מוּכָן וּמְזֻמָּן|מוּכָנָה וּמְזֻמֶּנֶת} לְקַיֵּם מִצְוַת עֲשֵׂה וְלֹא תַעֲשֶׂה שֶׁל בְּדִיקַת חָמֵץ.
      - id: searchLeshemYichud
        continues: true
        include: leshemYichudShort
      - id: searchVihiNoam
        scripture: Ps.90.17
  - id: blessingInstruction
    instruction: מברכים לפני הבדיקה, ואין מדברים בעניינים אחרים עד סופה.
  - id: blessing
    text: בָּרוּךְ אַתָּה יְהֹוָה, אֱלֹהֵינוּ מֶלֶךְ הָעוֹלָם, אֲשֶׁר קִדְּשָׁנוּ בְּמִצְוֹתָיו, וְצִוָּנוּ עַל בִּעוּר חָמֵץ.

  - id: nightAnnulmentHeading
    heading: ביטול החמץ בלילה
  - id: nightAnnulmentInstruction
    instruction:
      mizrach: מיד אחרי הבדיקה מבטלים את החמץ שלא נמצא. נוהגים לומר שלוש פעמים.
      sephardi, ashkenazi: מיד אחרי הבדיקה מבטלים את החמץ שלא נמצא.
  - id: nightAnnulment
    text:
      mizrach: כָּל חֲמִירָא דְּאִכָּא בִרְשׁוּתִי, דְּלָא חֲזִיתֵהּ וּדְלָא בִעַרְתֵּהּ, לִבְטִיל וְלֶהֱוֵי (הֶפְקֵר) כְּעַפְרָא דְאַרְעָא.
      sephardi, ashkenazi: כָּל חֲמִירָא וַחֲמִיעָא דְּאִכָּא בִרְשׁוּתִי, דְּלָא חֲמִתֵּהּ וּדְלָא בִעַרְתֵּהּ וּדְלָא יְדַעְנָא לֵהּ, לִבָּטֵל וְלֶהֱוֵי הֶפְקֵר כְּעַפְרָא דְאַרְעָא.
  - id: nightAnnulmentMeaning
    instruction: 'צריך להבין את הביטול, ואפשר לאמרו בכל שפה. פירושו: כל חמץ ושאור שברשותי, שלא ראיתי ושלא ביערתי, יהיה בטל והפקר כעפר הארץ.'

  - id: morningAnnulmentHeading
    heading: ביעור החמץ וביטולו בבוקר
  - id: morningAnnulmentInstruction
    instruction: למחרת בבוקר שורפים את החמץ ואחר כך מבטלים את כולו, לפני סוף השעה הזמנית החמישית. כשערב פסח חל בשבת, שורפים ביום שישי, ומבטלים בשבת בבוקר, אחרי האכילה ולפני סוף אותה שעה.
  - id: burningIntent
    rites: [sephardi]
    sections:
      - id: burningIntentInstruction
        instruction: לפני השרפה יש הנוהגים לומר
      - id: burningDeclaration
        text: הֲרֵינִי {מוּכָן וּמְזֻמָּן|מוּכָנָה וּמְזֻמֶּנֶת} לְקַיֵּם מִצְוַת עֲשֵׂה וְלֹא תַעֲשֶׂה שֶׁל שְׂרֵפַת חָמֵץ.
      - id: burningLeshemYichud
        continues: true
        include: leshemYichudShort
      - id: burningVihiNoam
        scripture: Ps.90.17
  - id: afterBurningInstruction
    rites: [mizrach, sephardi]
    instruction:
      mizrach: נוהגים לומר שלוש פעמים.
      sephardi: אחרי הביעור מבטלים
  - id: morningAnnulment
    text:
      mizrach: כָּל חֲמִירָא דְּאִכָּא בִרְשׁוּתִי, דַּחֲזִיתֵהּ וּדְלָא חֲזִיתֵהּ, דְּבִעַרְתֵּהּ וּדְלָא בִעַרְתֵּהּ, לִבְטִיל וְלֶהֱוֵי (הֶפְקֵר) כְּעַפְרָא דְאַרְעָא.
      sephardi, ashkenazi: כָּל חֲמִירָא וַחֲמִיעָא דְּאִכָּא בִרְשׁוּתִי, דַּחֲזִתֵּהּ וּדְלָא חֲזִתֵּהּ, דַּחֲמִתֵּהּ וּדְלָא חֲמִתֵּהּ, דְּבִעַרְתֵּהּ וּדְלָא בִעַרְתֵּהּ, לִבָּטֵל וְלֶהֱוֵי הֶפְקֵר כְּעַפְרָא דְאַרְעָא.
  - id: morningAnnulmentMeaning
    instruction: 'פירושו: כל חמץ ושאור שברשותי, בין שראיתי ובין שלא ראיתי, בין שביערתי ובין שלא ביערתי, יהיה בטל והפקר כעפר הארץ.'
  - id: burningPrayer
    rites: [sephardi]
    sections:
      - id: yehiRatzonInstruction
        instruction: יש הנוהגים להוסיף בשעת הביעור
      - id: yehiRatzon
        text: יְהִי רָצוֹן מִלְּפָנֶיךָ, יְהֹוָה אֱלֹהֵינוּ וֵאלֹהֵי אֲבוֹתֵינוּ, כְּשֵׁם שֶׁאֲנִי {מְבַעֵר|מְבַעֶרֶת} חָמֵץ מִבֵּיתִי וּמֵרְשׁוּתִי, כָּךְ, יְהֹוָה אֱלֹהַי וֵאלֹהֵי אֲבוֹתַי, תְּבַעֵר אֶת כָּל הַחִיצוֹנִים, וְאֶת רוּחַ הַטֻּמְאָה תְּבַעֵר מִן הָאָרֶץ, וְאֶת יִצְרֵנוּ הָרָע תְּבַעֲרֵהוּ מֵאִתָּנוּ, וְתִתֶּן לָנוּ לֵב בָּשָׂר. וְכָל הַסִּטְרָא אַחֲרָא וְכָל הָרִשְׁעָה כְּעָשָׁן תִּכְלֶה, וְתַעֲבִיר מֶמְשֶׁלֶת זָדוֹן מִן הָאָרֶץ. וְכָל הַמְּעִיקִים לַשְּׁכִינָה תְּבַעֲרֵם בְּרוּחַ בָּעֵר וּבְרוּחַ מִשְׁפָּט, כְּשֵׁם שֶׁבִּעַרְתָּ אֶת מִצְרַיִם וְאֶת אֱלֹהֵיהֶם בַּיָּמִים הָהֵם וּבַזְּמַן הַזֶּה, אָמֵן.
