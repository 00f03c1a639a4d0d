import {calculateGematria} from '../../logic/hebrew/gematria';
import {translate} from '../../logic/localization/localization';
import {isReferenceSearch} from '../../logic/search/runSearch';

/** Returns the props of a Button that runs the same query in `mode`. */
export function createModeAction(search, mode) {
  return {
    testID: 'search.switchModeButton',
    label: translate(`search.empty.switchTo.${mode}`),
    onPress: () => search.setMode(mode),
  };
}

function createNewSearchAction(search) {
  return {
    testID: 'search.empty.clearQueryButton',
    label: translate('search.empty.newSearch'),
    onPress: () => search.setQuery(''),
  };
}

function getNotHebrewState(search) {
  return {
    icon: 'keyboard-outline',
    title: translate('search.empty.notHebrew.title'),
    message: translate('search.empty.notHebrew.message'),
    action: createNewSearchAction(search),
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
  const key = isReferenceSearch(mode, query) ? 'number' : mode;
  return {
    title: translate(`search.empty.${key}.title`),
    message: translate(`search.empty.${key}.message`, {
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
  if (
    search.mode === 'chapterName' &&
    !isReferenceSearch(search.mode, search.query)
  ) {
    return createModeAction(search, 'words');
  }
  if (search.isNameModeSuggested) {
    return createModeAction(search, 'chapterName');
  }
  return createNewSearchAction(search);
}

/** Returns the props of the EmptyState for a `search` without results. */
export function getEmptyState(search) {
  if (search.status === 'tooShort') {
    return getTooShortState(search);
  }
  if (search.status === 'notHebrew') {
    return getNotHebrewState(search);
  }
  const isHiddenByFilters = search.unfilteredCount > 0;
  return {
    icon: 'book-search-outline',
    ...(isHiddenByFilters ? getFilteredTexts(search) : getNoMatchTexts(search)),
    action: getNoMatchAction(search),
  };
}
