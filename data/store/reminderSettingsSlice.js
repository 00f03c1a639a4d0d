import {createSlice} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {createObjectSchema} from './schemaBuilders';

export const reminderSettingsSchema = createObjectSchema({});

export const reminderSettingsSlice = createSlice({
  name: 'reminderSettings',
  initialState: v.getFallback(reminderSettingsSchema),
  reducers: {},
});
