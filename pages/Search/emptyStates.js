import {calculateGematria} from '../../logic/hebrew/gematria';
import {translate} from '../../logic/localization/localization';

function createModeAction(search, mode) {
  return {
    testID: 'search.switchModeButton',
    label: translate(`search.empty.switchTo.${mode}`),
    onPress: () => search.setMode(mode),
  };
}

function getTooShortState(search) {
  const messageKey = search.mode === 'gematria' ? 'gematriaMessage' : 'message';
  return {
    icon: 'keyboard-outline',
    title: translate('search.empty.tooShort.title'),
    message: translate(`search.empty.tooShort.${messageKey}`),
    action: /\d/.test(search.query) && createModeAction(search, 'number'),
  };
}

function getFilteredMessage({status, filters, hasFavorites, unfilteredCount}) {
  const hasFavoritesFilter = filters.some(
    filter => filter.categoryId === 'favorites',
  );
  if (hasFavoritesFilter && !hasFavorites) {
    return translate('search.empty.noFavorites');
  }
  return status === 'blank'
    ? translate('search.empty.filteredChapters')
    : translate('search.empty.filtered', {count: unfilteredCount});
}

function getFilteredTexts(search) {
  const isVerseSearch =
    search.status === 'searched' &&
    ['words', 'nameVerse'].includes(search.mode);
  return {
    title: translate(
      `search.empty.${isVerseSearch ? 'noVerses' : 'noChapters'}`,
    ),
    message: getFilteredMessage(search),
  };
}

function getNoMatchTexts({mode, query}) {
  return {
    title: translate(`search.empty.${mode}.title`),
    message: translate(`search.empty.${mode}.message`, {
      value: calculateGematria(query),
    }),
  };
}

function getNoMatchAction(search) {
  if (search.filters.length > 0) {
    return {
      testID: 'search.empty.clearFiltersButton',
      label: translate('search.clearFilters'),
      onPress: search.clearFilters,
    };
  }
  if (search.mode === 'chapterName') {
    return createModeAction(search, 'words');
  }
  return {
    testID: 'search.empty.clearQueryButton',
    label: translate('search.empty.newSearch'),
    onPress: () => search.setQuery(''),
  };
}

/** Returns the props of the EmptyState for a `search` without results. */
export function getEmptyState(search) {
  if (search.status === 'tooShort') {
    return getTooShortState(search);
  }
  const isHiddenByFilters = search.unfilteredCount > 0;
  return {
    icon: 'book-search-outline',
    ...(isHiddenByFilters ? getFilteredTexts(search) : getNoMatchTexts(search)),
    action: getNoMatchAction(search),
  };
}
