import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectFavoriteChapterNumbers} from '../../data/store/favoritesSlice';
import {toggleFilter} from '../../logic/search/filters';
import {filterResults, runSearch} from '../../logic/search/runSearch';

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

  return {
    mode,
    query,
    filters,
    status,
    results,
    unfilteredCount: unfilteredResults.length,
    hasFavorites: favoriteChapterNumbers.length > 0,
    setMode,
    setQuery,
    toggleFilter: filter =>
      setFilters(current => toggleFilter(current, filter)),
    clearFilters: () => setFilters([]),
  };
}
