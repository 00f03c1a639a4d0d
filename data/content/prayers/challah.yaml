title: הפרשת חלה
sections:
  - id: quantityInstruction
    instruction: מפרישים חלה מבצק של חמשת מיני דגן, החל מ־1.2 ק״ג קמח בערך. אין מפרישים בשבת
  - id: blessingInstruction
    instruction:
      mizrach: מברכים לפני ההפרשה, ורק אם יש בבצק לפחות 1.67 ק״ג קמח בערך. יש המברכים רק מ־2.5 ק״ג
      sephardi, ashkenazi: מברכים לפני ההפרשה, ורק אם יש בבצק לפחות 1.67 ק״ג קמח בערך. יש המברכים רק מ־2.25 ק״ג
      baladi: מברכים לפני ההפרשה, ורק אם יש בבצק לפחות 1.67 ק״ג קמח בערך. הברכה על פי הרמב״ם
  - id: blessing
    text: בָּרוּךְ אַתָּה יְהֹוָה, אֱלֹהֵינוּ מֶלֶךְ הָעוֹלָם, אֲשֶׁר קִדְּשָׁנוּ בְּמִצְוֺתָיו וְצִוָּנוּ
  - id: blessingEnding
    continues: true
    text:
      mizrach: לְהַפְרִישׁ חַלָּה תְּרוּמָה.
      sephardi, ashkenazi: לְהַפְרִישׁ חַלָּה (מִן הָעִסָּה).
      baladi: לְהַפְרִישׁ חַלָּה.
  - id: declarationInstruction
    instruction: נוטלים חתיכה קטנה מהבצק ואומרים
  - id: declaration
    text: הֲרֵי זוֹ חַלָּה.
  - id: disposalInstruction
    instruction: את החתיכה שהופרשה אין אוכלים. שורפים אותה, ואם אי אפשר, עוטפים אותה היטב ומניחים בפח
