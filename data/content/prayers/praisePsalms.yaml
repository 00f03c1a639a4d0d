title: עשרה מזמורי הלל
sections:
  - id: choiceInstruction
    instruction: עשרת המזמורים הפותחים ב״הללויה״. בחרו מזמור לקריאה
  - id: psalms
    chapters: [106, 111, 112, 113, 135, 146, 147, 148, 149, 150]
