import memoize from 'lodash.memoize';
import {getCalendarDay} from '../../../logic/calendar/calendarDay';
import {getCity} from '../../../logic/calendar/cities';
import {getReadingConditions} from '../../../logic/prayers/readingConditions';
import {RITES} from '../../../logic/prayers/rites';
import {getPrayerText} from '../../../test/getPrayerText';

const YEARS = [
  {name: 'the common year 5786', firstDay: [2025, 8, 23], dayCount: 354},
  {name: 'the leap year 5787', firstDay: [2026, 8, 12], dayCount: 385},
];
const LOCATIONS = [
  {name: 'Israel', timeZone: 'Asia/Jerusalem', cityId: null, purimDay: 14},
  {
    name: 'Jerusalem',
    timeZone: 'Asia/Jerusalem',
    cityId: 'jerusalem',
    purimDay: 15,
  },
  {
    name: 'London',
    timeZone: 'Europe/London',
    cityId: null,
    purimDay: 14,
    isDiaspora: true,
  },
];

// Each insert, and the fixed phrases between which the inserts belong.
const PHRASE_PATTERNS = {
  nodeh: / נודה לך יהוה/g,
  alHanissim: /על הנסים/g,
  chanukah: /בימי מתתיה/g,
  purim: /בימי מרדכי/g,
  landClosing: /על הארץ ועל המזון/g,
  rachem: /ציון משכן כבודך/g,
  shabbat: /רצה והחליצנו/g,
  yaalehVeyavo: /יעלה ויבו?א/g,
  roshChodesh: /ביום ראש ה?חדש הזה/g,
  roshHashanah: /ביום הזכרון הזה/g,
  pesach: /חג המצות הזה/g,
  shavuot: /חג השבועות הזה/g,
  sukkot: /חג הסכות הזה/g,
  sheminiAtzeret: /שמיני (חג )?ה?עצרת/g,
  jerusalemClosing: /ברוך אתה יהוה בונה/g,
  kiAtah: /כי (אתה|אתה יהוה|אל) טוב ומטיב/g,
};

// Expected dates come from ICU, which shares no code with the app's calendar.
const ICU_FORMAT = new Intl.DateTimeFormat('en-u-ca-hebrew', {
  day: 'numeric',
  month: 'long',
  timeZone: 'UTC',
});

const parseIcuDate = memoize(timestamp => {
  const parts = ICU_FORMAT.formatToParts(timestamp);
  const getPart = type => parts.find(part => part.type === type).value;
  return {month: getPart('month'), day: Number(getPart('day'))};
});

function getIcuDate(now, dayOffset = 0) {
  return parseIcuDate(
    Date.UTC(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset),
  );
}

function getExpectedOccasions(now, {isDiaspora, purimDay}) {
  const {month, day} = getIcuDate(now);
  const extraDayCount = isDiaspora ? 1 : 0;
  const isInRange = (monthName, firstDay, lastDay) =>
    month === monthName && day >= firstDay && day <= lastDay;
  const festivals = {
    roshHashanah: isInRange('Tishri', 1, 2),
    roshChodesh: day === 1 || day === 30,
    sukkot: isInRange('Tishri', 15, 21),
    sheminiAtzeret: isInRange('Tishri', 22, 22 + extraDayCount),
    pesach: isInRange('Nisan', 15, 21 + extraDayCount),
    shavuot: isInRange('Sivan', 6, 6 + extraDayCount),
  };
  return {
    festival: Object.keys(festivals).find(name => festivals[name]),
    isShabbat: now.getDay() === 6,
    isCholHamoed:
      isInRange('Nisan', 16 + extraDayCount, 20) ||
      isInRange('Tishri', 16 + extraDayCount, 21),
    isPurim: ['Adar', 'Adar II'].includes(month) && day === purimDay,
    isChanukah: [0, 1, 2, 3, 4, 5, 6, 7]
      .map(dayCount => getIcuDate(now, -dayCount))
      .some(date => date.month === 'Kislev' && date.day === 25),
  };
}

function getGracePhrases({festival, isShabbat, isPurim, isChanukah}) {
  return [
    'nodeh',
    (isChanukah || isPurim) && 'alHanissim',
    isChanukah && 'chanukah',
    isPurim && 'purim',
    'landClosing',
    'rachem',
    isShabbat && 'shabbat',
    festival && 'yaalehVeyavo',
    festival,
    'jerusalemClosing',
  ].filter(Boolean);
}

function getMeeinShaloshPhrases({festival, isShabbat, isCholHamoed}, rite) {
  const isOmitted =
    rite === 'baladi' && (festival === 'roshChodesh' || isCholHamoed);
  return [
    'rachem',
    isShabbat && 'shabbat',
    !isOmitted && festival,
    'kiAtah',
  ].filter(Boolean);
}

/** Returns the name of each phrase that `text` contains, in text order. */
function findPhrases(text) {
  return Object.entries(PHRASE_PATTERNS)
    .flatMap(([name, pattern]) =>
      [...text.matchAll(pattern)].map(({index}) => ({name, index})),
    )
    .sort((first, second) => first.index - second.index)
    .map(phrase => phrase.name);
}

// Most days share their conditions, and so their text.
const findPrayerPhrases = memoize(
  (prayerId, options) => findPhrases(getPrayerText(prayerId, options)),
  (...parameters) => JSON.stringify(parameters),
);

describe.each([
  ['birkatHamazon', getGracePhrases],
  ['meeinShalosh', getMeeinShaloshPhrases],
])(
  '%s has each insert on its days and in its position',
  (prayerId, getExpectedPhrases) => {
    const cases = YEARS.flatMap(year =>
      LOCATIONS.flatMap(location =>
        RITES.map(rite => ({year, location, rite})),
      ),
    );

    test.each(cases)(
      '$rite, $location.name, $year.name',
      ({year, location, rite}) => {
        const {timeZone, cityId} = location;
        const [civilYear, monthIndex, firstDay] = year.firstDay;
        global.setTimeZone(timeZone);

        for (let dayIndex = 0; dayIndex < year.dayCount; dayIndex++) {
          const now = new Date(civilYear, monthIndex, firstDay + dayIndex, 12);
          const calendarDay = getCalendarDay({
            now,
            timeZone,
            city: getCity(cityId),
          });
          const conditions = getReadingConditions(calendarDay, {
            foodIds: ['grain'],
          });
          const phrases = findPrayerPhrases(prayerId, {rite, ...conditions});

          expect({now, phrases}).toEqual({
            now,
            phrases: getExpectedPhrases(
              getExpectedOccasions(now, location),
              rite,
            ),
          });
        }
      },
    );
  },
);
