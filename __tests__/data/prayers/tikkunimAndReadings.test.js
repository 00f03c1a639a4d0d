import {CHAPTERS} from '../../../logic/psalms/chapters';
import {getVerses} from '../../../logic/psalms/verses';
import {readContentFile} from '../../../scripts/content/readContentFile';
import {getGroupChapterNumbers} from '../../../test/getGroupChapterNumbers';
import {getPrayerText} from '../../../test/getPrayerText';

function getPsalmText(chapterNumber) {
  return getVerses(chapterNumber)
    .map(verse => verse.text.replaceAll('־', ' ').replace(/[^א-ת ]/g, ''))
    .join(' ');
}

/** Returns the numbers of the psalms that the prayer holds whole, in order. */
function findPsalmNumbers(prayerId) {
  const text = getPrayerText(prayerId, {rite: 'mizrach'});
  return CHAPTERS.map(({number}) => ({
    number,
    index: text.indexOf(getPsalmText(number)),
  }))
    .filter(({index}) => index >= 0)
    .sort((first, second) => first.index - second.index)
    .map(({number}) => number);
}

function getSection(prayerId, sectionId) {
  const {sections} = readContentFile(`prayers/${prayerId}.yaml`);
  return sections.find(section => section.id === sectionId);
}

test.each([
  ['generalTikkun', [16, 32, 41, 42, 59, 77, 90, 105, 137, 150]],
  ['midnightTikkun', [137, 79, 42, 43, 20, 24, 67, 111, 51, 126]],
  ['praiseSequence', [106, 111, 112, 113, 135, 146, 147, 148, 149, 150]],
])('%s has its ten psalms in order', (prayerId, chapterNumbers) => {
  expect(findPsalmNumbers(prayerId)).toEqual(chapterNumbers);
});

test.each([
  ['generalTikkun', 'generalTikkun'],
  ['midnightTikkun', 'midnightTikkun'],
  ['praiseSequence', 'praise'],
])('%s has exactly the chapters tagged %s', (prayerId, groupId) => {
  expect(new Set(findPsalmNumbers(prayerId))).toEqual(
    new Set(getGroupChapterNumbers(groupId)),
  );
});

test('praisePsalms offers the chapters tagged praise', () => {
  expect(getSection('praisePsalms', 'psalms').chapters).toEqual(
    getGroupChapterNumbers('praise'),
  );
});

test.each([
  ['generalTikkun', ['לכו נרננה', 'מכתם לדוד', 'כל הנשמה', 'מי יתן מציון']],
  [
    'midnightTikkun',
    [
      'אשמנו',
      'על נהרות בבל',
      'מה היה לנו',
      'הבט משמים',
      'אנחנו החמר',
      'הפקדתי שמרים',
      'נדחי ישראל יכנס',
      'כאיל תערג',
      'עד אנה בכיה',
      'שיבת ציון',
    ],
  ],
  [
    'mannaPortion',
    ['שתזמין פרנסה', 'הנני ממטיר', 'עשרית האיפה הוא', 'שתכין לי'],
  ],
  ['hannahPrayer', ['ותתפלל חנה', 'וירם קרן משיחו']],
  ['praiseSequence', ['לכו נרננה', 'מי ימלל']],
  ['songOfSongs', ['שיר השירים', 'על הרי בשמים']],
])('%s has its passages in order', (prayerId, phrases) => {
  expect(getPrayerText(prayerId, {rite: 'mizrach'})).toMatch(
    new RegExp(phrases.join('.*')),
  );
});

test('hannahPrayer adds verses in the Edot HaMizrach rite', () => {
  expect(getPrayerText('hannahPrayer', {rite: 'mizrach'})).toContain(
    'קרן משיחו אתוהי כמה רברבין',
  );
});

test.each(['sephardi', 'ashkenazi', 'baladi'])(
  'hannahPrayer has no added verses in the %s rite',
  rite => {
    expect(getPrayerText('hannahPrayer', {rite})).toMatch(/קרן משיחו$/);
  },
);

test.each([
  ['generalTikkun', 'הריני מקשרת'],
  ['midnightTikkun', 'הריני מוכנה'],
  ['tikkunNefesh', 'הריני מכונת'],
])("%s has a women's form of its declaration", (prayerId, phrase) => {
  expect(getPrayerText(prayerId, {rite: 'mizrach', gender: 'f'})).toContain(
    phrase,
  );
});

test.each([
  ['keter', 'qamats', '\u05B8'],
  ['chokhmah', 'patah', '\u05B7'],
  ['binah', 'tsere', '\u05B5'],
  ['chesed', 'segol', '\u05B6'],
  ['gevurah', 'sheva', '\u05B0'],
  ['tiferet', 'holam', '[\u05B9\u05BA]'],
  ['netzach', 'hiriq', '\u05B4'],
  ['hod', 'qubuts', '\u05BB'],
  ['yesod', 'shuruq', 'ו\u05BC'],
  ['malkhut', 'no vowel', ''],
])('tikkunNefesh points the Name of %s with %s', (sectionId, _, vowel) => {
  const pattern = [...'יהוה'].map(letter => letter + vowel).join('');

  expect(getSection('tikkunNefesh', sectionId).text).toMatch(
    new RegExp(pattern),
  );
});
