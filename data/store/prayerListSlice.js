import {createSlice} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {createObjectSchema} from './schemaBuilders';

export const prayerListSchema = createObjectSchema({});

export const prayerListSlice = createSlice({
  name: 'prayerList',
  initialState: v.getFallback(prayerListSchema),
  reducers: {},
});
