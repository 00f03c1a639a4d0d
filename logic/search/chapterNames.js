import memoize from 'lodash.memoize';
import {CHAPTERS} from '../psalms/chapters';
import {formatChapterTitle} from '../psalms/psalmLabels';
import {searchChapterGroups} from './chapterGroups';
import {findMatches, hasPhraseMatch} from './findMatches';
import {parseQuery} from './query';
import {createSearchIndex} from './searchIndex';

const countWords = text => text.split(' ').length;

function listNames(getTexts) {
  return CHAPTERS.flatMap(chapter =>
    getTexts(chapter).map(text => ({chapterNumber: chapter.number, text})),
  );
}

// Equally good matches keep this order. The shortest common name that matches
// is the one closest to the query.
const getNames = memoize(() => [
  ...listNames(chapter => chapter.commonNames).sort(
    (first, second) =>
      countWords(first.text) - countWords(second.text) ||
      first.chapterNumber - second.chapterNumber,
  ),
  ...listNames(chapter => [formatChapterTitle(chapter.number)]),
  ...listNames(chapter => [chapter.openingWords]),
  ...listNames(chapter => [chapter.subtitle]),
]);

const getNameIndex = memoize(() =>
  createSearchIndex(getNames().map(name => name.text)),
);

function matchNames(query) {
  const matches = findMatches(getNameIndex(), parseQuery(query));
  const resultByChapter = new Map();
  for (const {textIndex, ...match} of matches) {
    const name = getNames()[textIndex];
    if (!resultByChapter.has(name.chapterNumber)) {
      resultByChapter.set(name.chapterNumber, {...name, ...match});
    }
  }
  return [...resultByChapter.values()];
}

/**
 * Returns the chapters with a common name, title, opening words or subtitle
 * that matches `query`, best first, as `{chapterNumber, text, patternSources,
 * isApproximate}`. `text` is the chapter's best match. Without a phrase match,
 * the chapters of a group that `query` names replace the approximate results.
 */
export function searchChapterNames(query) {
  const nameResults = matchNames(query);
  if (hasPhraseMatch(nameResults)) {
    return nameResults;
  }
  const groupResults = searchChapterGroups(query);
  return groupResults.length > 0 ? groupResults : nameResults;
}
