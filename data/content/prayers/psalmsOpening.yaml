title: תפילה לפני אמירת תהילים
sections:
  - id: weekdayInstruction
    instruction: בשבת וביום טוב נוהגים לדלג על הבקשה ולפתוח ב״לכו נרננה״
  - id: yehiRatzon
    include: psalmsYehiRatzon
  - id: openingVerses
    scripture: Ps.95.1-3
