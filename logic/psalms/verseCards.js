import verseCards from '../../data/generated/verseCards.json';

/**
 * Returns the verse for the Rata Die `dayNumber` as
 * `{bookId, chapterNumber, verseNumber, text}`.
 */
export function getVerseCard(dayNumber) {
  return verseCards[dayNumber % verseCards.length];
}
