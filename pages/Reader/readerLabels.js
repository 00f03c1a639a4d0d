import {translate} from '../../logic/localization/localization';
import {getChapter} from '../../logic/psalms/chapters';
import {formatChapterTitle} from '../../logic/psalms/psalmLabels';

export function getHeaderTitles({reading, pageIndex, chapterNumber}) {
  if (!chapterNumber) {
    return {title: translate('psalms.title'), subtitle: reading.title};
  }
  const pageCounter = translate('common.countOfTotal', {
    count: pageIndex + 1,
    total: reading.chapterNumbers.length,
  });
  return {
    title: formatChapterTitle(chapterNumber),
    subtitle: reading.isWholeBook
      ? translate(`psalms.books.${getChapter(chapterNumber).book}`)
      : `${reading.title} · ${pageCounter}`,
  };
}

/** Returns the `paging` prop of ReadingScreen. */
export function createPaging({
  reading,
  pageIndex,
  openPreviousPage,
  openNextPage,
}) {
  const {chapterNumbers} = reading;
  const getPageTitle = index =>
    index < chapterNumbers.length
      ? formatChapterTitle(chapterNumbers[index])
      : translate('reader.finish');
  return {
    previous: {
      label: translate('reader.previous'),
      title: openPreviousPage && getPageTitle(pageIndex - 1),
      onPress: openPreviousPage,
    },
    next: {
      label: translate('reader.next'),
      title: openNextPage && getPageTitle(pageIndex + 1),
      onPress: openNextPage,
    },
    progressFraction: Math.min(1, (pageIndex + 1) / chapterNumbers.length),
  };
}
