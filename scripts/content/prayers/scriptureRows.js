import {resolveReference} from '../scripture/resolveReference';

// About two thirds of a phone screen at the default text size.
const TARGET_ROW_WORD_COUNT = 70;

function countWords(text) {
  return text.split(' ').length;
}

/** Returns the verses of `references` as rows of about equal length. */
export function getScriptureRows(scripture, references) {
  const verseTexts = references
    .flatMap(reference => resolveReference(scripture, reference))
    .map(verse => verse.text);
  const totalWordCount = countWords(verseTexts.join(' '));
  const rowCount = Math.ceil(totalWordCount / TARGET_ROW_WORD_COUNT);
  const rows = Array.from({length: rowCount}, () => []);
  let wordOffset = 0;
  for (const text of verseTexts) {
    const middleOffset = wordOffset + countWords(text) / 2;
    rows[Math.floor((middleOffset / totalWordCount) * rowCount)].push(text);
    wordOffset += countWords(text);
  }
  return rows.filter(row => row.length > 0).map(row => row.join(' '));
}
