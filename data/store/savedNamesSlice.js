import {createSlice} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {isValidName} from '../../logic/psalms/nameInput';
import {createListSchema} from './schemaBuilders';

export const MAX_SAVED_NAME_COUNT = 30;

export const savedNamesSchema = createListSchema(
  v.object({
    name: v.pipe(v.string(), v.check(isValidName)),
    hasKeraSatan: v.fallback(v.boolean(), false),
    hasNeshama: v.fallback(v.boolean(), false),
  }),
);

export const savedNamesSlice = createSlice({
  name: 'savedNames',
  initialState: [],
  reducers: {
    /**
     * Updates the options of a saved name. A new name goes to `index`, by
     * default the end, unless the list is full.
     */
    saveName(savedNames, {payload: {index = savedNames.length, ...entry}}) {
      const savedIndex = savedNames.findIndex(({name}) => name === entry.name);
      if (savedIndex !== -1) {
        savedNames[savedIndex] = entry;
      } else if (savedNames.length < MAX_SAVED_NAME_COUNT) {
        savedNames.splice(index, 0, entry);
      }
    },
    deleteName(savedNames, {payload: deletedName}) {
      return savedNames.filter(({name}) => name !== deletedName);
    },
  },
});

export const {saveName, deleteName} = savedNamesSlice.actions;

export const selectSavedNames = state => state.savedNames;
