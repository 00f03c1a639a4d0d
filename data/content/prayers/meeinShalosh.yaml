title: ברכה מעין שלוש
sections:
  - id: instruction
    instruction: מברכים אחרי כזית מזונות מחמשת מיני דגן, אחרי רביעית יין או מיץ ענבים, ואחרי כזית ענבים, תאנים, רימונים, זיתים או תמרים
  - id: baladiSourceInstruction
    rites: [baladi]
    instruction: הנוסח על פי הרמב״ם, וייתכנו שינויים בין הסידורים
  - id: opening
    text: בָּרוּךְ אַתָּה יְהֹוָה, אֱלֹהֵינוּ מֶלֶךְ הָעוֹלָם,

  # Each food after the first takes a conjunction.
  - id: openingFoods
    continues: true
    sections:
      - id: openingGrain
        when: [grain]
        text: עַל הַמִּחְיָה וְעַל הַכַּלְכָּלָה,
      - id: openingWine
        when: [wine]
        sections:
          - id: firstWine
            unless: [grain]
            text: עַל הַגֶּפֶן וְעַל פְּרִי הַגֶּפֶן,
          - id: subsequentWine
            when: [grain]
            text: וְעַל הַגֶּפֶן וְעַל פְּרִי הַגֶּפֶן,
      - id: openingFruit
        when: [fruit]
        sections:
          - id: firstFruit
            unless: [grain, wine]
            text: עַל הָעֵץ וְעַל פְּרִי הָעֵץ,
          - id: subsequentFruit
            when: [grain, wine]
            text: וְעַל הָעֵץ וְעַל פְּרִי הָעֵץ,
  - id: land
    continues: true
    text:
      mizrach, sephardi, ashkenazi: וְעַל תְּנוּבַת הַשָּׂדֶה, וְעַל אֶרֶץ חֶמְדָּה טוֹבָה וּרְחָבָה, שֶׁרָצִיתָ וְהִנְחַלְתָּ לַאֲבוֹתֵינוּ, לֶאֱכֹל מִפִּרְיָהּ וְלִשְׂבֹּעַ מִטּוּבָהּ.
      baladi: וְעַל תְּנוּבַת הַשָּׂדֶה, וְעַל אֶרֶץ חֶמְדָּה טוֹבָה וּרְחָבָה, שֶׁרָצִיתָ וְשֶׁהִנְחַלְתָּ אֶת אֲבוֹתֵינוּ.
  - id: rachem
    text:
      mizrach: רַחֵם יְהֹוָה אֱלֹהֵינוּ עָלֵינוּ וְעַל יִשְׂרָאֵל עַמָּךְ, וְעַל יְרוּשָׁלַיִם עִירָךְ, וְעַל הַר צִיּוֹן מִשְׁכַּן כְּבוֹדָךְ, וְעַל מִזְבָּחָךְ, וְעַל הֵיכָלָךְ. וּבְנֵה יְרוּשָׁלַיִם עִיר הַקֹּדֶשׁ בִּמְהֵרָה בְיָמֵינוּ, וְהַעֲלֵנוּ לְתוֹכָהּ, וְשַׂמְּחֵנוּ בְּבִנְיָנָהּ, וּנְבָרְכָךְ עָלֶיהָ בִּקְדֻשָּׁה וּבְטָהֳרָה.
      sephardi: רַחֵם נָא
      ashkenazi: רַחֵם (נָא)
      baladi: רַחֵם יְהֹוָה אֱלֹהֵינוּ עָלֵינוּ וְעַל יִשְׂרָאֵל עַמָּךְ, וְעַל יְרוּשָׁלַיִם עִירָךְ, וְעַל צִיּוֹן מִשְׁכַּן כְּבוֹדָךְ, וְהַעֲלֵנוּ לְתוֹכָהּ, וְשַׂמְּחֵנוּ בְּבִנְיָנָהּ, וּנְבָרְכָךְ עָלֶיהָ בִּקְדֻשָּׁה וּבְטָהֳרָה.
  - id: rachemContinuation
    rites: [sephardi, ashkenazi]
    continues: true
    text: יְהֹוָה אֱלֹהֵינוּ עַל יִשְׂרָאֵל עַמֶּךָ, וְעַל יְרוּשָׁלַיִם עִירֶךָ, וְעַל צִיּוֹן מִשְׁכַּן כְּבוֹדֶךָ, וְעַל מִזְבְּחֶךָ, וְעַל הֵיכָלֶךָ. וּבְנֵה יְרוּשָׁלַיִם עִיר הַקֹּדֶשׁ בִּמְהֵרָה בְיָמֵינוּ, וְהַעֲלֵנוּ לְתוֹכָהּ, וְשַׂמְּחֵנוּ בְּבִנְיָנָהּ, וְנֹאכַל מִפִּרְיָהּ, וְנִשְׂבַּע מִטּוּבָהּ, וּנְבָרֶכְךָ עָלֶיהָ בִּקְדֻשָּׁה וּבְטָהֳרָה.

  - id: baladiInsertInstruction
    rites: [baladi]
    when: [shabbat, roshHashanah, pesach, shavuot, sukkot, sheminiAtzeret]
    instruction: הזכרת היום מובאת כאן בנוסח הרווח בשאר העדות
  - id: shabbat
    when: [shabbat]
    insertName: שבת
    text: וּרְצֵה וְהַחֲלִיצֵנוּ בְּיוֹם הַשַּׁבָּת הַזֶּה.
  - id: roshChodesh
    rites: [mizrach, sephardi, ashkenazi]
    when: [roshChodesh]
    insertName: ראש חודש
    text:
      mizrach: וְזָכְרֵנוּ לְטוֹבָה בְּיוֹם רֹאשׁ חֹדֶשׁ הַזֶּה.
      sephardi, ashkenazi: וְזָכְרֵנוּ לְטוֹבָה בְּיוֹם רֹאשׁ הַחֹדֶשׁ הַזֶּה.
  - id: roshHashanah
    when: [roshHashanah]
    insertName: ראש השנה
    text: וְזָכְרֵנוּ לְטוֹבָה בְּיוֹם הַזִּכָּרוֹן הַזֶּה.
  - id: pesach
    when: [pesach]
    insertName: פסח
    text:
      mizrach: וְשַׂמְּחֵנוּ בְּיוֹם חַג הַמַּצּוֹת הַזֶּה, בְּיוֹם טוֹב מִקְרָא קֹדֶשׁ הַזֶּה.
      sephardi, ashkenazi, baladi: וְשַׂמְּחֵנוּ בְּיוֹם חַג הַמַּצּוֹת הַזֶּה.
  - id: cholHamoedPesach
    rites: [mizrach, sephardi, ashkenazi]
    when: [cholHamoedPesach]
    insertName: חול המועד פסח
    text:
      mizrach: וְשַׂמְּחֵנוּ בְּיוֹם חַג הַמַּצּוֹת הַזֶּה, בְּיוֹם מִקְרָא קֹדֶשׁ הַזֶּה.
      sephardi, ashkenazi: וְשַׂמְּחֵנוּ בְּיוֹם חַג הַמַּצּוֹת הַזֶּה.
  - id: shavuot
    when: [shavuot]
    insertName: שבועות
    text:
      mizrach: וְשַׂמְּחֵנוּ בְּיוֹם חַג הַשָּׁבוּעוֹת הַזֶּה, בְּיוֹם טוֹב מִקְרָא קֹדֶשׁ הַזֶּה.
      sephardi, ashkenazi, baladi: וְשַׂמְּחֵנוּ בְּיוֹם חַג הַשָּׁבוּעוֹת הַזֶּה.
  - id: sukkot
    when: [sukkot]
    insertName: סוכות
    text:
      mizrach: וְשַׂמְּחֵנוּ בְּיוֹם חַג הַסֻּכּוֹת הַזֶּה, בְּיוֹם טוֹב מִקְרָא קֹדֶשׁ הַזֶּה.
      sephardi, ashkenazi, baladi: וְשַׂמְּחֵנוּ בְּיוֹם חַג הַסֻּכּוֹת הַזֶּה.
  - id: cholHamoedSukkot
    rites: [mizrach, sephardi, ashkenazi]
    when: [cholHamoedSukkot]
    insertName: חול המועד סוכות
    text:
      mizrach: וְשַׂמְּחֵנוּ בְּיוֹם חַג הַסֻּכּוֹת הַזֶּה, בְּיוֹם מִקְרָא קֹדֶשׁ הַזֶּה.
      sephardi, ashkenazi: וְשַׂמְּחֵנוּ בְּיוֹם חַג הַסֻּכּוֹת הַזֶּה.
  - id: sheminiAtzeret
    when: [sheminiAtzeret]
    insertName: שמיני עצרת
    text:
      mizrach: וְשַׂמְּחֵנוּ בְּיוֹם שְׁמִינִי חַג עֲצֶרֶת הַזֶּה, בְּיוֹם טוֹב מִקְרָא קֹדֶשׁ הַזֶּה.
      sephardi, ashkenazi, baladi: וְשַׂמְּחֵנוּ בְּיוֹם הַשְּׁמִינִי חַג הָעֲצֶרֶת הַזֶּה.

  - id: israelGrainInstruction
    rites: [sephardi, ashkenazi]
    when: [israelGrain]
    instruction: על דגן מארץ ישראל יש אומרים מכאן ״ועל מחייתה״ במקום ״ועל המחיה״
  - id: kiAtah
    text:
      mizrach: כִּי אַתָּה טוֹב וּמֵטִיב לַכֹּל, וְנוֹדֶה לְךָ יְהֹוָה אֱלֹהֵינוּ עַל הָאָרֶץ
      sephardi, ashkenazi: כִּי אַתָּה יְהֹוָה טוֹב וּמֵטִיב לַכֹּל, וְנוֹדֶה לְּךָ עַל הָאָרֶץ
      baladi: כִּי אֵל טוֹב וּמֵטִיב אָתָּה.
  - id: thanksFoods
    rites: [mizrach, sephardi, ashkenazi]
    continues: true
    sections:
      - id: thanksGrainBeforeOtherFood
        when: [wine, fruit]
        sections:
          - id: thanksGrain
            when: [grain]
            unless: [israelGrain]
            text:
              mizrach: וְעַל הַמִּחְיָה וְעַל הַכַּלְכָּלָה
              sephardi: וְעַל הַמִּחְיָה (וְעַל הַכַּלְכָּלָה)
              ashkenazi: וְעַל הַמִּחְיָה
          - id: thanksIsraelGrain
            when: [israelGrain]
            text:
              mizrach: וְעַל מִחְיָתָהּ וְעַל כַּלְכָּלָתָהּ
              sephardi: וְעַל הַמִּחְיָה (וְעַל הַכַּלְכָּלָה)
              ashkenazi: וְעַל הַמִּחְיָה
      - id: thanksGrainAlone
        unless: [wine, fruit]
        sections:
          - id: thanksLastGrain
            when: [grain]
            unless: [israelGrain]
            text:
              mizrach: וְעַל הַמִּחְיָה וְעַל הַכַּלְכָּלָה.
              sephardi: וְעַל הַמִּחְיָה (וְעַל הַכַּלְכָּלָה).
              ashkenazi: וְעַל הַמִּחְיָה.
          - id: thanksLastIsraelGrain
            when: [israelGrain]
            text:
              mizrach: וְעַל מִחְיָתָהּ וְעַל כַּלְכָּלָתָהּ.
              sephardi: וְעַל הַמִּחְיָה (וְעַל הַכַּלְכָּלָה).
              ashkenazi: וְעַל הַמִּחְיָה.
      - id: thanksWineAndFruit
        include: meeinShaloshWineAndFruit

  - id: closing
    text: בָּרוּךְ אַתָּה יְהֹוָה, עַל הָאָרֶץ
  - id: closingFoods
    continues: true
    sections:
      - id: closingGrainBeforeOtherFood
        when: [wine, fruit]
        sections:
          - id: closingGrain
            when: [grain]
            unless: [israelGrain]
            text: וְעַל הַמִּחְיָה
          - id: closingIsraelGrain
            when: [israelGrain]
            text:
              mizrach: וְעַל מִחְיָתָהּ
              sephardi, ashkenazi, baladi: וְעַל הַמִּחְיָה
      - id: closingGrainAlone
        unless: [wine, fruit]
        sections:
          - id: closingLastGrain
            when: [grain]
            unless: [israelGrain]
            text: וְעַל הַמִּחְיָה.
          - id: closingLastIsraelGrain
            when: [israelGrain]
            text:
              mizrach: וְעַל מִחְיָתָהּ.
              sephardi, ashkenazi, baladi: וְעַל הַמִּחְיָה.
      - id: closingWineAndFruit
        rites: [mizrach, sephardi, ashkenazi]
        include: meeinShaloshWineAndFruit
      # Baladi has one closing for wine and fruit, in Israel's form only if all of them are its produce.
      - id: baladiClosing
        rites: [baladi]
        sections:
          - id: baladiWine
            when: [wine]
            unless: [israelWine]
            text: וְעַל הַפֵּרוֹת.
          - id: baladiIsraelWine
            when: [israelWine]
            sections:
              - id: baladiIsraelWineWithoutFruit
                unless: [fruit]
                text: וְעַל פֵּרוֹתֶיהָ.
              - id: baladiIsraelWineWithFruit
                when: [fruit]
                unless: [israelFruit]
                text: וְעַל הַפֵּרוֹת.
              - id: baladiIsraelWineWithIsraelFruit
                when: [israelFruit]
                text: וְעַל פֵּרוֹתֶיהָ.
          - id: baladiFruitWithoutWine
            unless: [wine]
            sections:
              - id: baladiFruit
                when: [fruit]
                unless: [israelFruit]
                text: וְעַל הַפֵּרוֹת.
              - id: baladiIsraelFruit
                when: [israelFruit]
                text: וְעַל פֵּרוֹתֶיהָ.
