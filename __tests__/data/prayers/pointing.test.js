import {loadPrayer} from '../../../logic/prayers/loadPrayer';
import {listPrayerIds} from '../../../scripts/content/prayers/prayerFiles';

// tikkunNefesh points the divine name with one repeated vowel by design.
const PRAYER_IDS = listPrayerIds().filter(id => id !== 'tikkunNefesh');

function getRecitedWords(prayerId) {
  return loadPrayer(prayerId)
    .sections.filter(({kind}) => kind === 'text' || kind === 'nights')
    .flatMap(section => section.texts ?? section.text)
    .flatMap(text => text.split(/[\s־]/));
}

test.each([
  ['U+05B9 instead of U+05BA on a consonantal vav', /[\u05B0-\u05B8]ו\u05B9/],
  ['a shin without its dot', /ש(?![\u05B0-\u05BC\u05C7]*[\u05C1\u05C2])/],
  ['a final kaf without a vowel', /ך(?![\u05B0\u05B8])/],
])('no recited word has %s', (description, pattern) => {
  const invalidWords = PRAYER_IDS.flatMap(getRecitedWords).filter(word =>
    pattern.test(word),
  );

  expect(invalidWords).toEqual([]);
});
