import {loadPrayer} from '../../../logic/prayers/loadPrayer';
import {resolvePrayer} from '../../../logic/prayers/resolvePrayer';
import {RITES} from '../../../logic/prayers/rites';

/** Returns the rites whose women's form has a row of `kind` with `phrase`. */
function findRitesWithRow(prayerId, kind, phrase) {
  return RITES.filter(rite =>
    resolvePrayer(loadPrayer(prayerId), {rite, gender: 'f'}).some(
      row =>
        row.kind === kind && row.text.replace(/\p{Mn}/gu, '').includes(phrase),
    ),
  );
}

test.each([
  ['birkatHamazon', 'who skips the zimmun', 'פחות משלושה', RITES],
  [
    'birkatHamazon',
    'the words that some women skip',
    'ועל בריתך שחתמת',
    ['mizrach', 'sephardi', 'ashkenazi'],
  ],
  [
    'birkatHamazon',
    'that the table blessings are alternatives',
    'אחד משלושת הקטעים',
    ['sephardi', 'ashkenazi'],
  ],
  ['challah', 'the minimum quantity for the blessing', 'ורק אם יש בבצק', RITES],
  ['challah', 'the prohibition on Shabbat', 'אין מפרישים בשבת', RITES],
  [
    'travelersPrayer',
    'the minimum distance',
    'קילומטרים',
    ['sephardi', 'ashkenazi'],
  ],
  ['travelersPrayer', 'the minimum duration', '72 דקות', ['mizrach', 'baladi']],
  [
    'morningBlessings',
    'the words that some women skip',
    'לדלג על המילים',
    ['mizrach', 'baladi'],
  ],
  ['tefillin', 'when to stand after sitting', 'קמים', ['mizrach']],
  ['tefillin', 'that the original hairline counts', '(או התחיל)', RITES],
  [
    'tefillin',
    'the omission on intermediate days everywhere',
    'ביום טוב ובחול המועד',
    ['mizrach'],
  ],
  ['bedtimeShema', 'the wording after midnight', '״ברוך המפיל״', ['mizrach']],
  [
    'intentDeclaration',
    'that the services are alternatives',
    'רק את השורה',
    RITES,
  ],
  ['chanukahCandles', 'the burning duration', 'חצי שעה', RITES],
  ['chanukahCandles', 'the time on Saturday night', 'אחרי צאת השבת', RITES],
  ['moonBlessing', 'the excluded nights', 'ולא בליל שבת', RITES],
  [
    'leavenSearch',
    'the deadline as calendars name it',
    'סוף זמן שרפת חמץ',
    RITES,
  ],
  [
    'leavenSearch',
    'the meaning of the clause on unknown leaven',
    'ושלא ידוע לי',
    ['sephardi', 'ashkenazi'],
  ],
  [
    'omerCount',
    'that a daytime count preserves the blessing',
    'ממשיכים לספור בברכה',
    RITES,
  ],
])('%s states %s', (prayerId, description, phrase, expectedRites) => {
  expect(findRitesWithRow(prayerId, 'instruction', phrase)).toEqual(
    expectedRites,
  );
});

test.each([
  ['morningBlessings', 'עדות המזרח'],
  ['challah', 'על פי הרמב״ם'],
  ['boreiNefashot', 'ייתכנו שינויים'],
  ['omerCount', 'ייתכנו שינויים'],
])(
  '%s labels the Baladi text that has no edition of its own',
  (prayerId, phrase) => {
    expect(findRitesWithRow(prayerId, 'instruction', phrase)).toEqual([
      'baladi',
    ]);
  },
);

test.each(['(ודלא ידענא לה)', '(דחזתה ודלא חזתה)'])(
  'leavenSearch marks %s as optional only in ashkenazi',
  phrase => {
    expect(findRitesWithRow('leavenSearch', 'paragraph', phrase)).toEqual([
      'ashkenazi',
    ]);
  },
);
