import {selectGenderForm} from '../../../logic/prayers/genderForms';
import {GENDERS} from '../../../logic/prayers/rites';

const WORD_PATTERN = /[א-ת][א-ת\u05B0-\u05BC\u05C1\u05C2\u05C7׳״]*/g;
const VOWEL_PATTERN = /[\u05B0-\u05BB\u05C7]|ו\u05BC/;
const UNEXPECTED_PATTERN =
  /[^א-ת\u05B0-\u05BC\u05BE\u05C1-\u05C3\u05C7׳״ \n,.:;?!()]|\.\./;

function validateForm(text, unpointedWords) {
  const unexpected = text.match(UNEXPECTED_PATTERN);
  if (unexpected) {
    const codePoint = unexpected[0].codePointAt(0).toString(16).toUpperCase();
    const precedingText = text.slice(0, unexpected.index).slice(-30);
    throw new Error(
      `unexpected "${unexpected[0]}" (U+${codePoint.padStart(4, '0')}) after "${precedingText}"`,
    );
  }
  const invalidWords = (text.match(WORD_PATTERN) ?? []).filter(
    word => !VOWEL_PATTERN.test(word) && !unpointedWords.includes(word),
  );
  if (invalidWords.length > 0) {
    throw new Error(`unpointed recited text: ${invalidWords.join(' ')}`);
  }
}

/**
 * Returns `text` with its marks in the scripture's order (NFC). Throws on an
 * unexpected character, or an unpointed word that `unpointedWords` lacks.
 */
export function parseRecitedText(text, unpointedWords) {
  const normalizedText = text.normalize('NFC').replace(/ *\n */g, '\n');
  for (const gender of GENDERS) {
    validateForm(selectGenderForm(normalizedText, gender), unpointedWords);
  }
  return normalizedText;
}
