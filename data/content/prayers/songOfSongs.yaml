title: שיר השירים
sections:
  - id: chapter1Heading
    heading: פרק א
  - id: chapter1
    scripture: Song.1
  - id: chapter2Heading
    heading: פרק ב
  - id: chapter2
    scripture: Song.2
  - id: chapter3Heading
    heading: פרק ג
  - id: chapter3
    scripture: Song.3
  - id: chapter4Heading
    heading: פרק ד
  - id: chapter4
    scripture: Song.4
  - id: chapter5Heading
    heading: פרק ה
  - id: chapter5
    scripture: Song.5
  - id: chapter6Heading
    heading: פרק ו
  - id: chapter6
    scripture: Song.6
  - id: chapter7Heading
    heading: פרק ז
  - id: chapter7
    scripture: Song.7
  - id: chapter8Heading
    heading: פרק ח
  - id: chapter8
    scripture: Song.8
