# Not compared with any edition. The limbs, sefirot and vowels are those of
# Shaarei Tzion (1662); the sentences give its content, not its exact wording.
title: תיקון הנפש
sections:
  - id: scopeInstruction
    instruction: זהו עיקר הסדר שבספר ״שערי ציון״, לפי תוכנו ולא בלשונו המדויקת. בסדר המלא יש גם כוונות של אותיות
  - id: declarationHeading
    heading: פתיחה
  - id: declaration
    text: הֲרֵינִי {מְכַוֵּן|מְכַוֶּנֶת} לַעֲשׂוֹת אֶת גּוּפִי מֶרְכָּבָה לַשְּׁכִינָה.
  - id: sefirotHeading
    heading: האיברים והספירות
  - id: sefirotInstruction
    instruction: בכל איבר מכוונים לספירה שכנגדו ולשם ה׳ בניקוד שלה. את השם מכוונים במחשבה בלבד, ואין הוגים אותו
  - id: keter
    text: 'גֻּלְגֹּלֶת, כֶּתֶר, הֲוָיָה בְּקָמָץ: יָהָוָהָ.'
  - id: chokhmah
    text: 'מֹחַ, חָכְמָה, הֲוָיָה בְּפַתָּח: יַהַוַהַ.'
  - id: binah
    text: 'לֵב, בִּינָה, הֲוָיָה בְּצֵירֵי: יֵהֵוֵהֵ.'
  - id: chesed
    text: 'זְרוֹעַ יָמִין, חֶסֶד, הֲוָיָה בְּסֶגּוֹל: יֶהֶוֶהֶ.'
  - id: gevurah
    text: 'זְרוֹעַ שְׂמֹאל, גְּבוּרָה, הֲוָיָה בִּשְׁוָא: יְהְוְהְ.'
  - id: tiferet
    text: 'גּוּף, תִּפְאֶרֶת, הֲוָיָה בְּחוֹלָם: יֹהֹוֺהֹ.'
  - id: netzach
    text: 'שׁוֹק יָמִין, נֶצַח, הֲוָיָה בְּחִירִיק: יִהִוִהִ.'
  - id: hod
    text: 'שׁוֹק שְׂמֹאל, הוֹד, הֲוָיָה בְּקֻבּוּץ: יֻהֻוֻהֻ.'
  - id: yesod
    text: 'בְּרִית, יְסוֹד, הֲוָיָה בְּשׁוּרוּק: יוּהוּווּהוּ.'
  - id: malkhut
    text: 'עֲטָרָה, מַלְכוּת, הֲוָיָה בְּלִי נִקּוּד: יהוה.'
    unpointedWords: [יהוה]
