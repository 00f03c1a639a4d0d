# The last food named ends the sentence, so wine has a form with a period and one without.
sections:
  - id: wineBeforeFruit
    when: [fruit]
    sections:
      - id: wine
        when: [wine]
        unless: [israelWine]
        text: וְעַל פְּרִי הַגֶּפֶן
      - id: israelWine
        when: [israelWine]
        text: וְעַל פְּרִי גַפְנָהּ
  - id: wineWithoutFruit
    unless: [fruit]
    sections:
      - id: lastWine
        when: [wine]
        unless: [israelWine]
        text:
          mizrach: וְעַל פְּרִי הַגֶּפֶן.
          sephardi, ashkenazi: וְעַל פְּרִי הַגָּפֶן.
      - id: lastIsraelWine
        when: [israelWine]
        text: וְעַל פְּרִי גַפְנָהּ.
  - id: fruit
    when: [fruit]
    unless: [israelFruit]
    text: וְעַל הַפֵּרוֹת.
  - id: israelFruit
    when: [israelFruit]
    text: וְעַל פֵּרוֹתֶיהָ.
