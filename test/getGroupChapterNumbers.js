import {CHAPTERS} from '../logic/psalms/chapters';

export function getGroupChapterNumbers(groupId) {
  return CHAPTERS.filter(chapter => chapter.groups.includes(groupId)).map(
    chapter => chapter.number,
  );
}
