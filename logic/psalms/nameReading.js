import {ALPHABET, foldFinalLetters} from '../hebrew/normalization';
import {splitName} from './nameInput';
import {getVerses} from './verses';

const ACROSTIC_CHAPTER_NUMBER = 119;
export const SECTION_VERSE_COUNT = 8;
export const NAME_OPTIONS = ['hasKeraSatan', 'hasNeshama'];

const KERA_SATAN = 'קרע שטן';
// The second line of Ana BeKoach, whose initials spell KERA_SATAN.
const KERA_SATAN_LINE = 'קַבֵּל רִנַּת עַמְּךָ, שַׂגְּבֵנוּ טַהֲרֵנוּ נוֹרָא.';
const NESHAMA = 'נשמה';

function getLetterVerses(letter) {
  const start = ALPHABET.indexOf(letter) * SECTION_VERSE_COUNT;
  return getVerses(ACROSTIC_CHAPTER_NUMBER).slice(
    start,
    start + SECTION_VERSE_COUNT,
  );
}

function createSections(text) {
  return splitName(text).flatMap(word =>
    [...foldFinalLetters(word)].map((letter, letterIndex) => ({
      word,
      letter,
      letterIndex,
      verses: getLetterVerses(letter),
    })),
  );
}

function createKeraSatanSections() {
  const sections = createSections(KERA_SATAN);
  sections[sections.length - 1].closingLine = KERA_SATAN_LINE;
  return sections;
}

/**
 * Returns a section of chapter 119 for each letter of `name`, and then of the
 * chosen additions, as `{word, letter, letterIndex, verses, closingLine}`.
 * An empty name has no sections.
 */
export function createNameSections({name, hasKeraSatan, hasNeshama}) {
  const nameSections = createSections(name);
  if (nameSections.length === 0) {
    return [];
  }
  return [
    ...nameSections,
    ...(hasKeraSatan ? createKeraSatanSections() : []),
    ...(hasNeshama ? createSections(NESHAMA) : []),
  ];
}
