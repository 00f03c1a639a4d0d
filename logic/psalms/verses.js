import memoize from 'lodash.memoize';
import psalmTexts from '../../data/generated/psalms.json';

/**
 * Returns the verses of a chapter as `{verseNumber, text, lines}`, where
 * `lines` are the poetic lines of `text`. Repeated calls return the same array.
 */
export const getVerses = memoize(chapterNumber =>
  psalmTexts[chapterNumber - 1].map((verseText, index) => {
    const lines = verseText.split('\n');
    return {verseNumber: index + 1, text: lines.join(' '), lines};
  }),
);
