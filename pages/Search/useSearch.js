import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectFavoriteChapterNumbers} from '../../data/store/favoritesSlice';
import {toggleFilter} from '../../logic/search/filters';
import {
  filterResults,
  hasBetterNameResults,
  runSearch,
} from '../../logic/search/runSearch';

export function useSearch() {
  const [mode, setMode] = useState('words');
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState([]);
  const favoriteChapterNumbers = useSelector(selectFavoriteChapterNumbers);

  const {status, results: unfilteredResults} = useMemo(
    () => runSearch(mode, query),
    [mode, query],
  );
  const results = useMemo(
    () => filterResults(unfilteredResults, filters, favoriteChapterNumbers),
    [unfilteredResults, filters, favoriteChapterNumbers],
  );
  const isNameModeSuggested = useMemo(
    () => mode === 'words' && hasBetterNameResults(query, unfilteredResults),
    [mode, query, unfilteredResults],
  );

  return {
    mode,
    query,
    filters,
    status,
    results,
    unfilteredCount: unfilteredResults.length,
    hasFavorites: favoriteChapterNumbers.length > 0,
    isNameModeSuggested,
    setMode,
    setQuery,
    toggleFilter: filter =>
      setFilters(current => toggleFilter(current, filter)),
    clearFilters: () => setFilters([]),
  };
}
