import {createSelector, createSlice} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {chapterNumberSchema, createListSchema} from './schemaBuilders';

export const favoritesSchema = createListSchema(
  v.object({
    chapter: chapterNumberSchema,
    addedAt: v.fallback(v.nullable(v.string()), null),
  }),
);

export const favoritesSlice = createSlice({
  name: 'favorites',
  initialState: [],
  reducers: {
    toggleFavorite(favorites, {payload: favorite}) {
      const others = favorites.filter(
        ({chapter}) => chapter !== favorite.chapter,
      );
      return others.length < favorites.length ? others : [...others, favorite];
    },
  },
});

export const {toggleFavorite} = favoritesSlice.actions;

/** Selects the numbers of the favorite chapters, in ascending order. */
export const selectFavoriteChapterNumbers = createSelector(
  state => state.favorites,
  favorites =>
    [...new Set(favorites.map(({chapter}) => chapter))].sort((a, b) => a - b),
);
