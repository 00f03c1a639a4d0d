title: תפילת חנה
sections:
  - id: sourceInstruction
    instruction: תפילת ההודיה של חנה על לידת שמואל, מספר שמואל א׳, פרק ב
  - id: prayer
    scripture: 1Sam.2.1-10
  - id: addedVerses
    rites: [mizrach]
    sections:
      - id: addedVersesInstruction
        instruction: ויש מוסיפים את הפסוקים האלה
      - id: addedVersesText
        scripture:
          - Dan.3.33
          - Ps.79.13
          - Ps.55.18
          - Job.38.7
          - Ps.3.7
          - Mic.7.7-8
          - Ps.38.16
          - Ps.26.12
