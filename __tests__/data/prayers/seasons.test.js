import {RITES} from '../../../logic/prayers/rites';
import {findMatchingRites} from '../../../test/findMatchingRites';
import {getPrayerText} from '../../../test/getPrayerText';

/** Returns a pattern that matches a text containing `phrases` in order. */
function createOrderPattern(phrases) {
  return new RegExp(phrases.join('.*'));
}

describe('chanukahCandles', () => {
  test.each([
    ['להדליק נר חנכה', ['mizrach', 'sephardi']],
    ['להדליק נר של חנכה', ['ashkenazi', 'baladi']],
    ['ועל המלחמות', ['sephardi', 'ashkenazi']],
    ['מעוז צור ישועתי', ['sephardi', 'ashkenazi']],
    ['מזמור שיר חנכת הבית', ['mizrach', 'baladi']],
  ])('%s appears only in %j', (phrase, expectedRites) => {
    expect(findMatchingRites('chanukahCandles', phrase)).toEqual(expectedRites);
  });

  test.each(RITES)('%s has three blessings on the first night', rite => {
    expect(
      getPrayerText('chanukahCandles', {rite, conditionIds: ['firstNight']}),
    ).toMatch(
      createOrderPattern(['להדליק נר', 'שעשה נסים', 'שהחינו', 'מדליקין']),
    );
  });

  test('no rite has Shehecheyanu after the first night', () => {
    expect(
      findMatchingRites('chanukahCandles', 'שהחינו', {
        conditionIds: ['chanukah'],
      }),
    ).toEqual([]);
  });

  test('Maoz Tzur has its six stanzas in order', () => {
    expect(getPrayerText('chanukahCandles', {rite: 'ashkenazi'})).toMatch(
      createOrderPattern([
        'מעוז צור',
        'רעות שבעה',
        'דביר קדשו',
        'כרת קומת',
        'יונים נקבצו',
        'חשף זרוע',
      ]),
    );
  });
});

describe('leavenSearch', () => {
  test.each(RITES)('%s has the blessing and then two annulments', rite => {
    expect(getPrayerText('leavenSearch', {rite})).toMatch(
      createOrderPattern(['על בעור חמץ', 'כל חמירא', 'כל חמירא']),
    );
  });

  test.each(RITES)(
    '%s annuls leaven that was seen only in the morning',
    rite => {
      const annulments = getPrayerText('leavenSearch', {rite}).match(
        /כל חמירא .+? דארעא/g,
      );

      expect(annulments.map(text => /דחזי?תה/.test(text))).toEqual([
        false,
        true,
      ]);
    },
  );

  test('sephardi has the prayer at the burning before the morning annulment', () => {
    expect(getPrayerText('leavenSearch', {rite: 'sephardi'})).toMatch(
      createOrderPattern(['שרפת חמץ', 'כשם שאני מבער', 'כל חמירא', 'דארעא$']),
    );
  });

  test.each([
    ['כל חמירא דאכא', ['mizrach', 'baladi']],
    ['כל חמירא וחמיעא', ['sephardi', 'ashkenazi']],
    ['כשם שאני מבער חמץ', ['sephardi']],
  ])('%s appears only in %j', (phrase, expectedRites) => {
    expect(findMatchingRites('leavenSearch', phrase)).toEqual(expectedRites);
  });
});

describe('treesBlessing', () => {
  test.each([
    ['בעולמו כלום', ['mizrach', 'sephardi', 'baladi']],
    ['שמחתי באמרים לי', ['mizrach']],
    ['בעולמו דבר', ['ashkenazi']],
    ['ואילנות טובות להנות בהם', ['mizrach', 'sephardi']],
    ['ואילנות טובים להנות בהם', ['ashkenazi']],
    ['ואילנות טובות ונאות כדי להנות בהן', ['baladi']],
  ])('%s appears only in %j', (phrase, expectedRites) => {
    expect(findMatchingRites('treesBlessing', phrase)).toEqual(expectedRites);
  });
});

describe('moonBlessing', () => {
  test.each([
    ['רצון קוניהם', ['mizrach', 'baladi']],
    ['רצון קונם', ['sephardi', 'ashkenazi']],
    ['כשם שאנחנו מרקדים', ['mizrach', 'baladi']],
    ['כשם שאני רוקד', ['sephardi', 'ashkenazi']],
    ['ועל כן נקוה', ['sephardi']],
    ['ויצמח פרקנה', ['mizrach', 'sephardi', 'baladi']],
  ])('%s appears only in %j', (phrase, expectedRites) => {
    expect(findMatchingRites('moonBlessing', phrase)).toEqual(expectedRites);
  });

  test('mizrach has its passages in order', () => {
    expect(getPrayerText('moonBlessing', {rite: 'mizrach'})).toMatch(
      createOrderPattern([
        'השמים מספרים',
        'הללוהו שמש וירח',
        'מחדש חדשים',
        'בסימן טוב',
        'ברוך יוצרך',
        'דוד מלך ישראל',
        'לב טהור',
        'אשא עיני',
        'תנא דבי',
        'על ישראל ועל רבנן',
        'שלום עליכם',
      ]),
    );
  });

  test.each(['sephardi', 'ashkenazi'])('%s has its passages in order', rite => {
    expect(getPrayerText('moonBlessing', {rite})).toMatch(
      createOrderPattern([
        'הללוהו שמש וירח',
        'מחדש חדשים',
        'ברוך יוצרך',
        'דוד מלך ישראל',
        'שלום עליכם',
        'סמן טוב',
        'קול דודי',
        'אשא עיני',
        'תנא דבי',
        'אלהים יחננו',
        'עלינו לשבח',
        'יתגדל ויתקדש',
      ]),
    );
  });

  test('every rite repeats the phrase from Exodus 15:16 in reverse', () => {
    const phrase = 'תפל עליהם אימתה ופחד בגדל זרועך ידמו כאבן';
    const reversedPhrase = phrase.split(' ').reverse().join(' ');

    expect(
      findMatchingRites('moonBlessing', `${phrase} ${reversedPhrase}`),
    ).toEqual(RITES);
  });
});

describe('rambanLetter', () => {
  test('has its paragraphs in order, from the opening verse to the end', () => {
    expect(getPrayerText('rambanLetter', {rite: 'mizrach'})).toMatch(
      createOrderPattern([
        '^שמע בני מוסר אביך',
        'תתנהג תמיד',
        'ובעבור הענוה',
        'ועתה בני',
        'על כן אפרש',
        'והוי זהיר',
        'תקרא האגרת',
        'אמן סלה$',
      ]),
    );
  });

  test('is the same in every rite', () => {
    const texts = RITES.map(rite => getPrayerText('rambanLetter', {rite}));

    expect(new Set(texts).size).toBe(1);
  });
});

describe.each(['omerCount', 'leavenSearch', 'moonBlessing'])(
  'the sephardi declaration in %s',
  prayerId => {
    test.each([
      ['m', 'מוכן ומזמן לקים'],
      ['f', 'מוכנה ומזמנת לקים'],
    ])('for gender %s is %s', (gender, expectedText) => {
      expect(getPrayerText(prayerId, {rite: 'sephardi', gender})).toContain(
        expectedText,
      );
    });
  },
);
