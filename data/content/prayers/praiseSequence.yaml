title: סדר מזמורי הלל
sections:
  - id: openingHeading
    heading: פתיחה
  - id: openingInstruction
    instruction: אחרי פסוקי הפתיחה קוראים ברצף את עשרת המזמורים הפותחים ב״הללויה״
  - id: openingVerses
    scripture: Ps.95.1-3
  - id: psalm106Heading
    heading: מזמור קו
  - id: psalm106
    scripture: Ps.106
  - id: psalm111Heading
    heading: מזמור קיא
  - id: psalm111
    scripture: Ps.111
  - id: psalm112Heading
    heading: מזמור קיב
  - id: psalm112
    scripture: Ps.112
  - id: psalm113Heading
    heading: מזמור קיג
  - id: psalm113
    scripture: Ps.113
  - id: psalm135Heading
    heading: מזמור קלה
  - id: psalm135
    scripture: Ps.135
  - id: psalm146Heading
    heading: מזמור קמו
  - id: psalm146
    scripture: Ps.146
  - id: psalm147Heading
    heading: מזמור קמז
  - id: psalm147
    scripture: Ps.147
  - id: psalm148Heading
    heading: מזמור קמח
  - id: psalm148
    scripture: Ps.148
  - id: psalm149Heading
    heading: מזמור קמט
  - id: psalm149
    scripture: Ps.149
  - id: psalm150Heading
    heading: מזמור קנ
  - id: psalm150
    scripture: Ps.150
