import {getPrayerCaption} from '../../../logic/prayers/prayerCaptions';
import {
  formatOmerSefirah,
  formatSeasonStart,
  getSeasonNotice,
} from '../../../logic/prayers/seasonLabels';
import {getCalendarDayAt} from '../../../test/getCalendarDayAt';

test.each([
  ['birkatHamazon', '2026-12-10T10:00', 'היום: על הניסים, יעלה ויבוא'],
  [
    'birkatHamazon',
    '2026-12-11T17:00',
    'היום: על הניסים · עד השקיעה: יעלה ויבוא · מהשקיעה: רצה',
  ],
  ['birkatHamazon', '2027-04-27T17:00', 'היום: יעלה ויבוא'],
  ['birkatHamazon', '2027-02-21T10:00', null],
  ['meeinShalosh', '2026-12-10T10:00', 'היום: ראש חודש'],
  ['generalTikkun', '2026-12-10T10:00', 'עשרה מזמורים'],
  ['chanukahCandles', '2026-12-10T10:00', 'הערב מדליקים נר שביעי'],
  ['chanukahCandles', '2026-12-11T01:00', 'הלילה מדליקים נר שביעי'],
  [
    'chanukahCandles',
    '2026-12-12T10:00',
    'היום האחרון של חנוכה, הערב אין מדליקים',
  ],
  ['omerCount', '2027-04-25T21:00', 'הערב סופרים יום 4 לעומר'],
  ['omerCount', '2027-06-10T10:00', 'היום האחרון לספירה, הערב חג השבועות'],
  ['omerCount', '2026-12-10T10:00', 'מפסח עד שבועות'],
  ['leavenSearch', '2027-04-20T19:30', 'הערב בודקים את החמץ'],
  ['leavenSearch', '2027-04-21T09:00', 'זמן ביעור החמץ: י״ד בניסן בבוקר'],
  ['leavenSearch', '2027-04-21T17:00', 'זמן ביעור החמץ: י״ד בניסן בבוקר'],
  ['leavenSearch', '2027-04-21T21:00', 'זמן ביעור החמץ: י״ד בניסן בבוקר'],
  ['leavenSearch', '2025-04-11T09:00', 'זמן ביעור החמץ: י״ג בניסן בבוקר'],
  ['treesBlessing', '2027-04-07T10:00', 'מברכים בחודש ניסן, שמתחיל רק הערב'],
  ['treesBlessing', '2027-05-07T21:00', 'מברכים בחודש ניסן, שסופו היום בשקיעה'],
  ['treesBlessing', '2027-04-21T09:00', 'בחודש ניסן, על אילנות פורחים'],
])('the caption of %s at %s is %s', (prayerId, localTime, expectedCaption) => {
  const calendarDay = getCalendarDayAt(localTime);

  expect(getPrayerCaption(prayerId, {calendarDay, rite: 'sephardi'})).toBe(
    expectedCaption,
  );
});

test('the caption omits an insert that the rite lacks', () => {
  const calendarDay = getCalendarDayAt('2026-12-10T10:00');

  expect(getPrayerCaption('meeinShalosh', {calendarDay, rite: 'baladi'})).toBe(
    'על המחיה, על הגפן ועל העץ',
  );
});

test.each([
  [1, 'חסד שבחסד'],
  [7, 'מלכות שבחסד'],
  [8, 'חסד שבגבורה'],
  [23, 'גבורה שבנצח'],
  [33, 'הוד שבהוד'],
  [49, 'מלכות שבמלכות'],
])('the sefirah of Omer night %i is %s', (nightNumber, expectedSefirah) => {
  expect(formatOmerSefirah(nightNumber)).toBe(expectedSefirah);
});

test.each([
  ['omer', 'הספירה מתחילה ב־22 באפריל 2027 בערב (אור לט״ז בניסן).'],
  ['chanukah', 'את הנר הראשון מדליקים ב־24 בדצמבר 2027 בערב (אור לכ״ה בכסלו).'],
  ['leaven', 'את החמץ בודקים ב־20 באפריל 2027 בערב (אור לי״ד בניסן).'],
  ['trees', 'מברכים בחודש ניסן, החל מ־8 באפריל 2027.'],
])('says when the %s season begins', (season, expectedText) => {
  expect(formatSeasonStart(season, getCalendarDayAt('2027-01-08T10:00'))).toBe(
    expectedText,
  );
});

test.each([
  ['trees', '2027-04-08T10:00'],
  ['leaven', '2027-04-20T10:00'],
  ['omer', '2027-04-22T10:00'],
  ['chanukah', '2026-12-10T10:00'],
])('the %s season needs no notice at %s', (season, localTime) => {
  expect(getSeasonNotice(season, getCalendarDayAt(localTime))).toBeNull();
});
