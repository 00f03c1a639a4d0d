import {formatWeekday} from '../../logic/calendar/dateLabels';
import {translate} from '../../logic/localization/localization';

const formatGroup = groupId => translate(`psalms.groups.${groupId}`);

const FORMATTER_BY_CATEGORY = {
  topic: topicId => translate(`psalms.topics.${topicId}`),
  book: bookNumber => translate(`psalms.books.${bookNumber}`),
  weekday: formatWeekday,
  length: length => translate(`search.lengths.${length}`),
  favorites: () => translate('psalms.favorites'),
  group: formatGroup,
  praise: formatGroup,
  zemirot: formatGroup,
  letter: letter => translate('search.letter', {letter}),
};

export function formatFilter({categoryId, value}) {
  return FORMATTER_BY_CATEGORY[categoryId](value);
}
