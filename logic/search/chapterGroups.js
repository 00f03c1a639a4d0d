import memoize from 'lodash.memoize';
import {translate} from '../localization/localization';
import {CHAPTERS, GROUP_IDS} from '../psalms/chapters';
import {parseQuery} from './query';
import {createSkeleton} from './searchText';

const MIN_KEY_LENGTH = 2;

/** Returns the skeleton of `text` without the article ה of any word. */
function createKey(text) {
  const words = parseQuery(text).map(([word]) => word.replace(/^ה+/, ''));
  return createSkeleton(words.join(''));
}

const getGroupKey = memoize(groupId =>
  createKey(translate(`psalms.groups.${groupId}`)),
);

/**
 * Returns the chapters of the groups whose name starts with `query`, as
 * `{chapterNumber}`.
 */
export function searchChapterGroups(query) {
  const key = createKey(query);
  if (key.length < MIN_KEY_LENGTH) {
    return [];
  }
  const groupIds = GROUP_IDS.filter(id => getGroupKey(id).startsWith(key));
  return CHAPTERS.filter(chapter =>
    chapter.groups.some(id => groupIds.includes(id)),
  ).map(chapter => ({chapterNumber: chapter.number}));
}
