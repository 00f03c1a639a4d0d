import {createSlice} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {createObjectSchema} from './schemaBuilders';

export const savedNamesSchema = createObjectSchema({});

export const savedNamesSlice = createSlice({
  name: 'savedNames',
  initialState: v.getFallback(savedNamesSchema),
  reducers: {},
});
