import chapterData from '../../data/generated/chapters.json';

/** The metadata of all chapters, in order. Their text is in verses.js. */
export const CHAPTERS = chapterData.chapters;
export const TOPIC_IDS = chapterData.topicIds;
export const GROUP_IDS = chapterData.groupIds;

export function getChapter(chapterNumber) {
  return CHAPTERS[chapterNumber - 1];
}
