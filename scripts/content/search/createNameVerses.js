import {getLetterPair} from '../../../logic/search/letterPair';
import {assertExpectedCharacters} from '../scripture/expectedCharacters';
import {listVerses} from './listVerses';

const MAX_OTHER_VERSE_COUNT = 3;
// The verse is recited in prayer, so books whose verses stand alone come first.
const PREFERRED_BOOK_IDS = ['Prov', 'Song', 'Isa', 'Deut'];
// For these common names, the first verse in that order is a poor fit.
const PREFERRED_REFERENCES = [
  'Deut.32.39', // רחל
  'Gen.49.16', // דניאל
  'Gen.49.13', // זלמן
  'Isa.34.16', // דן
  'Prov.16.31', // עזרא
  'Prov.22.9', // טל
];

function isPreferredVerse({bookId, chapterNumber, verseNumber}) {
  const reference = `${bookId}.${chapterNumber}.${verseNumber}`;
  return PREFERRED_REFERENCES.includes(reference);
}

function groupByLetterPair(verses) {
  const groups = {};
  for (const verse of verses) {
    const letterPair = getLetterPair(verse.text);
    groups[letterPair] ??= [];
    groups[letterPair].push(verse);
  }
  return Object.entries(groups);
}

function listOtherVerses(scripture) {
  const bookIds = Object.keys(scripture).filter(bookId => bookId !== 'Ps');
  const verses = [
    ...PREFERRED_BOOK_IDS.filter(bookId => bookIds.includes(bookId)),
    ...bookIds.filter(bookId => !PREFERRED_BOOK_IDS.includes(bookId)),
  ].flatMap(bookId => listVerses(scripture, bookId));
  return [
    ...verses.filter(isPreferredVerse),
    ...verses.filter(verse => !isPreferredVerse(verse)),
  ];
}

/**
 * Returns two tables keyed by a verse's first and last letters.
 * `psalmReferences` has `[chapterNumber, verseNumber]` for all of Psalms, and
 * `otherVerses` has whole verses for the pairs that Psalms lacks.
 */
export function createNameVerses(scripture) {
  const psalmReferences = {};
  for (const [pair, verses] of groupByLetterPair(listVerses(scripture, 'Ps'))) {
    psalmReferences[pair] = verses.map(verse => [
      verse.chapterNumber,
      verse.verseNumber,
    ]);
  }

  const otherVerses = {};
  for (const [pair, verses] of groupByLetterPair(listOtherVerses(scripture))) {
    if (!psalmReferences[pair]) {
      otherVerses[pair] = verses.slice(0, MAX_OTHER_VERSE_COUNT);
      otherVerses[pair].forEach(assertExpectedCharacters);
    }
  }
  return {psalmReferences, otherVerses};
}
