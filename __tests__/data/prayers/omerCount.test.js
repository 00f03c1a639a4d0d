import {HDate, OmerEvent} from '@hebcal/core';
import {RITES} from '../../../logic/prayers/rites';
import {getPrayerText} from '../../../test/getPrayerText';

const NIGHT_NUMBERS = Array.from({length: 49}, (_, index) => index + 1);
const FIRST_DAY_OF_PESACH = new HDate(15, 'Nisan', 5787);

const COUNT_PATTERN = /וצונו על ספירת העמר (.+?)(?: הרחמן|$)/;
const SEFIRAH_PATTERN = /שפגמתי בספירה (.+?) ואטהר/;
const ARAMAIC_COUNT_PATTERN =
  /^האידנא (.+) בעמרא(?: דאנון (\S+ שבוע[אי])(?: ו(\S+ יומ[אי]))?)?$/;

// The words for each value: the absolute form, then the form used in 12 to 19.
const ARAMAIC_NUMBER_WORDS = {
  1: ['חד'],
  2: ['תרין', 'תרי'],
  3: ['תלתא', 'תלתת'],
  4: ['ארבעא', 'ארבעת'],
  5: ['חמשא', 'חמשת'],
  6: ['שתא', 'שתת'],
  7: ['שבעא', 'שבעת'],
  8: ['תמניא', 'תמנת'],
  9: ['תשעא', 'תשעת'],
  10: ['עשרא', 'עשר'],
  20: ['עשרין'],
  30: ['תלתין'],
  40: ['ארבעין'],
};

function getCount(rite, nightNumber) {
  const text = getPrayerText('omerCount', {rite, nightNumber});
  return text.match(COUNT_PATTERN)[1];
}

function getCounts(rite) {
  return NIGHT_NUMBERS.map(nightNumber => getCount(rite, nightNumber));
}

function getSefirah(rite, nightNumber) {
  const text = getPrayerText('omerCount', {rite, nightNumber});
  return text.match(SEFIRAH_PATTERN)[1];
}

function createOmerEvent(nightNumber) {
  return new OmerEvent(FIRST_DAY_OF_PESACH.add(nightNumber), nightNumber);
}

/** Converts Hebcal's pointed full spelling to unpointed defective spelling. */
function normalizeHebcalText(text) {
  return text
    .replace(/[^א-ת ]/g, '')
    .replaceAll('שלוש', 'שלש')
    .replace('עומר', 'עמר');
}

function getHebcalCount(nightNumber) {
  return normalizeHebcalText(createOmerEvent(nightNumber).getTodayIs('he'));
}

function getHebcalSefirah(nightNumber) {
  return normalizeHebcalText(createOmerEvent(nightNumber).sefira('he'));
}

/** Returns the value of an Aramaic number `word`, or NaN if it is unknown. */
function parseAramaicNumber(word) {
  return Number(
    Object.keys(ARAMAIC_NUMBER_WORDS).find(value =>
      ARAMAIC_NUMBER_WORDS[value].includes(word.replace(/^ו/, '')),
    ),
  );
}

/** Parses a `phrase` of number words and a noun. An absent phrase is zero. */
function parseAramaicQuantity(phrase = '') {
  const words = phrase.split(' ');
  const noun = words.pop();
  const value = words.reduce((sum, word) => sum + parseAramaicNumber(word), 0);
  return {value, noun};
}

/** Returns the quantities of `count`: days, weeks, days after the weeks. */
function parseAramaicCount(count) {
  return count.match(ARAMAIC_COUNT_PATTERN).slice(1).map(parseAramaicQuantity);
}

describe('the 49 Hebrew counts, compared with Hebcal', () => {
  const hebcalCounts = NIGHT_NUMBERS.map(getHebcalCount);

  test('sephardi ends each count with לעמר', () => {
    expect(getCounts('sephardi')).toEqual(hebcalCounts);
  });

  test('ashkenazi ends each count with בעמר', () => {
    expect(getCounts('ashkenazi')).toEqual(
      hebcalCounts.map(count => count.replace('לעמר', 'בעמר')),
    );
  });

  test('mizrach has לעמר between the days and the weeks', () => {
    expect(getCounts('mizrach')).toEqual(
      hebcalCounts.map(count => count.replace(/(שהם .+) לעמר/, 'לעמר $1')),
    );
  });
});

describe('the 49 Aramaic counts of baladi', () => {
  test('each count parses to the days and weeks of its night', () => {
    const values = getCounts('baladi').map(count =>
      parseAramaicCount(count).map(({value}) => value),
    );

    expect(values).toEqual(
      NIGHT_NUMBERS.map(number => [
        number,
        Math.floor(number / 7),
        number < 7 ? 0 : number % 7,
      ]),
    );
  });

  test('a noun is singular exactly when its number is 1', () => {
    const mismatches = getCounts('baladi')
      .flatMap(parseAramaicCount)
      .filter(({value, noun}) => (value === 1) !== /יומא|שבועא/.test(noun));

    expect(mismatches).toEqual([]);
  });

  test.each([
    [1, 'האידנא חד יומא בעמרא'],
    [7, 'האידנא שבעא יומי בעמרא דאנון חד שבועא'],
    [12, 'האידנא תרי עשר יומי בעמרא דאנון חד שבועא וחמשא יומי'],
    [33, 'האידנא תלתין ותלתא יומי בעמרא דאנון ארבעא שבועי וחמשא יומי'],
  ])('night %i has the expected word order', (nightNumber, expectedCount) => {
    expect(getCount('baladi', nightNumber)).toBe(expectedCount);
  });
});

describe('the text around the count', () => {
  test.each(RITES)('%s has the blessing directly before the count', rite => {
    expect(getPrayerText('omerCount', {rite})).toMatch(
      /ברוך אתה יהוה אלהינו מלך העולם אשר קדשנו במצותיו וצונו על ספירת העמר (היום|האידנא)/,
    );
  });

  test.each(['sephardi', 'ashkenazi'])(
    '%s names the same sefirah as Hebcal on each night',
    rite => {
      expect(NIGHT_NUMBERS.map(number => getSefirah(rite, number))).toEqual(
        NIGHT_NUMBERS.map(getHebcalSefirah),
      );
    },
  );

  test.each([
    ['mizrach', 'הרחמן הוא יחזיר עבודת'],
    ['sephardi', 'הרחמן הוא יחזיר לנו עבודת'],
    ['ashkenazi', 'הרחמן הוא יחזיר לנו עבודת'],
  ])('%s follows the count with %s', (rite, expectedText) => {
    expect(getPrayerText('omerCount', {rite})).toContain(`עמר ${expectedText}`);
  });
});
