/** Returns every verse of a book, with its text on one line. */
export function listVerses(scripture, bookId) {
  return scripture[bookId].flatMap((texts, chapterIndex) =>
    texts.map((text, verseIndex) => ({
      bookId,
      chapterNumber: chapterIndex + 1,
      verseNumber: verseIndex + 1,
      text: text.replaceAll('\n', ' '),
    })),
  );
}
