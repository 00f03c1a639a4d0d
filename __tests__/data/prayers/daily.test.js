import {RITES} from '../../../logic/prayers/rites';
import {findMatchingRites} from '../../../test/findMatchingRites';

// Each case is [description, pattern, expectedRites].
const RITE_CASES = {
  psalmsOpening: [
    ['the request first', '^יהי רצון .* הבוחר בדוד עבדו', RITES],
    ['Psalm 95:1-3 last', 'אמן סלה לכו נרננה .* על כל אלהים$', RITES],
  ],
  psalmsClosing: [
    ['verses before the request', '^מי יתן .* כי חסו בו יהי רצון', RITES],
    ['a request that names no book', 'בזכות מזמורי תהלים', RITES],
    ['Psalm 89:53 last', 'לעולם אמן ואמן$', RITES],
  ],
  morningBlessings: [
    ['"li" in Modeh Ani', 'שהחזרת לי נשמתי', ['baladi']],
    ['Reshit Chokhmah', 'ידים ראשית חכמה', ['sephardi', 'ashkenazi']],
    ['"blocked" before "opened"', 'שאם יסתם', ['mizrach', 'baladi']],
    ['"tehorah hi"', 'טהורה היא', ['sephardi', 'ashkenazi']],
    ['the rooster blessing in the past tense', 'אשר נתן לשכוי', ['ashkenazi']],
    ['"lehavin" in the rooster blessing', 'בינה להבין', ['baladi']],
    [
      'the identity blessings before sight',
      'שלא עשני אשה .* פוקח עורים',
      ['sephardi', 'ashkenazi'],
    ],
    [
      'the identity blessings after glory',
      'בתפארה .* שלא עשני גוי',
      ['mizrach', 'baladi'],
    ],
    ['posture before clothing', 'זוקף כפופים .* מלביש', ['mizrach']],
    ['needs before steps', 'כל צרכי .* מצעדי גבר', ['ashkenazi']],
    [
      'the blessing for the weary',
      'הנותן ליעף כח',
      ['mizrach', 'sephardi', 'ashkenazi'],
    ],
    ['the waking request in the singular', 'שתרגילני', ['mizrach']],
    ['"tashlet" in the waking request', 'ואל תשלט', ['ashkenazi', 'baladi']],
    ['the long list of dangers', 'מעדות שקר', ['sephardi', 'baladi']],
  ],
  torahBlessings: [
    ['"laasok"', 'וצונו לעסק בדברי תורה', ['sephardi', 'ashkenazi']],
    ['"al divrei Torah"', 'וצונו על דברי תורה', ['mizrach', 'baladi']],
    ['Numbers 6:24 without 6:22-23', 'נותן התורה יברכך', ['ashkenazi']],
    ['the daily offering', 'את קרבני לחמי .* יברכך', ['baladi']],
    ['"kayemet" without "lo"', 'והקרן קימת לעולם', ['sephardi']],
    ['Mishnah Peah', 'אלו דברים שאין', ['sephardi', 'ashkenazi', 'baladi']],
  ],
  tzitzit: [
    [
      'a separate blessing for the small tallit',
      'וצונו על מצות ציצית',
      ['mizrach', 'sephardi', 'ashkenazi'],
    ],
    ['the blessing for the large tallit', 'וצונו להתעטף בציצית', RITES],
    ['Psalm 36:8 after wrapping', 'בציצית מה יקר', ['sephardi', 'ashkenazi']],
  ],
  tefillin: [
    ['the arm blessing', 'במצותיו וצונו להניח תפלין', RITES],
    [
      'Baruch Shem after the head blessing',
      'על מצות תפלין ברוך שם',
      ['sephardi', 'ashkenazi'],
    ],
    [
      'the betrothal verses',
      'וארשתיך לי לעולם',
      ['mizrach', 'sephardi', 'ashkenazi'],
    ],
  ],
  bedtimeShema: [
    ['HaMapil before the Shema', 'המפיל חבלי .* שמע ישראל', RITES],
    ['the long HaMapil', 'ותן חלקי בתורתך', ['mizrach', 'sephardi']],
    ['the short close of HaMapil', 'המאיר לכל העולם', ['baladi']],
    ['El Melekh Neeman', 'אל מלך נאמן שמע', ['sephardi', 'ashkenazi']],
    [
      'all three paragraphs of the Shema',
      'ואהבת .* והיה אם שמע .* ועשו להם ציצת',
      ['mizrach', 'sephardi', 'baladi'],
    ],
    [
      'the last words of the Shema repeated',
      'אמת יהוה אלהיכם אמת',
      ['mizrach'],
    ],
    [
      'Psalm 32:7 reversed',
      'תסובבני סלה סלה תסובבני פלט רני תצרני מצר לי סתר אתה',
      ['baladi'],
    ],
    [
      'Ana BeKoach, Psalm 67 and Exodus 14:19-21 before the priestly blessing',
      'אנא בכח .* תעלומות למנצח .* ויסע מלאך .* ויבקעו המים יברכך',
      ['baladi'],
    ],
    ['"meherah" in Hashkivenu', 'והושיענו מהרה', ['sephardi']],
    ['the confession, then Ana BeKoach', 'אשמנו .* אנא בכח', ['mizrach']],
    ['Adon Olam last', 'אדון עולם .* ולא אירא$', ['sephardi', 'ashkenazi']],
  ],
  intentDeclaration: [
    ['"et pi" in Hareini', 'מזמן את פי להתפלל', RITES],
    ['Leshem Yichud, then Hareini', '^לשם יחוד .* הריני מקבל עלי', RITES],
  ],
};

describe.each(Object.entries(RITE_CASES))('%s', (prayerId, cases) => {
  test.each(cases)(
    'has %s in the expected rites only',
    (description, pattern, expectedRites) => {
      expect(findMatchingRites(prayerId, pattern)).toEqual(expectedRites);
    },
  );
});

describe('gender forms', () => {
  describe.each([
    ['morningBlessings', 'שלא עשני גוי ', 'm', 'f'],
    ['morningBlessings', 'שלא עשני עבד', 'm', 'f'],
    ['morningBlessings', 'שלא עשני אשה', 'm', 'f'],
    ['morningBlessings', 'שלא עשני גויה', 'f', 'm'],
    ['morningBlessings', 'שלא עשני שפחה', 'f', 'm'],
    ['morningBlessings', 'שעשני כרצונו', 'f', 'm'],
    ['intentDeclaration', 'הריני מקבל עלי', 'm', 'f'],
    ['intentDeclaration', 'הריני מקבלת עלי', 'f', 'm'],
  ])('%s: %s', (prayerId, pattern, gender, otherGender) => {
    test(`is in every rite for gender=${gender}`, () => {
      expect(findMatchingRites(prayerId, pattern, {gender})).toEqual(RITES);
    });

    test(`is in no rite for gender=${otherGender}`, () => {
      expect(
        findMatchingRites(prayerId, pattern, {gender: otherGender}),
      ).toEqual([]);
    });
  });

  test('SheAsani Kirtzono omits the divine name in mizrach and baladi', () => {
    expect(
      findMatchingRites('morningBlessings', 'ברוך שעשני כרצונו', {gender: 'f'}),
    ).toEqual(['mizrach', 'baladi']);
  });

  test('the bedtime forgiveness declaration has a feminine verb', () => {
    expect(
      findMatchingRites('bedtimeShema', 'הריני מוחלת', {gender: 'f'}),
    ).toEqual(['mizrach', 'sephardi', 'ashkenazi']);
  });
});

test.each([
  'זוקף כפופים',
  'מלביש ערמים',
  'שעשה לי כל צרכי',
  'הנותן ליעף כח',
  'שלא עשני גוי',
])('no rite repeats the reordered morning blessing %s', blessing => {
  expect(
    findMatchingRites('morningBlessings', `${blessing} .* ${blessing}`),
  ).toEqual([]);
});
