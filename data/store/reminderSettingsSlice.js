import {createSlice} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import * as v from 'valibot';
import {
  DEFAULT_REMINDER_SETTINGS as DEFAULTS,
  MAX_MESSAGE_LENGTH,
  REMINDER_CONTENTS,
  TIME_PATTERN,
} from '../../logic/reminders/reminderSettings';
import {createListSchema, createObjectSchema} from './schemaBuilders';

export const reminderSettingsSchema = createObjectSchema({
  dailyOn: v.fallback(v.boolean(), DEFAULTS.dailyOn),
  time: v.fallback(v.pipe(v.string(), v.regex(TIME_PATTERN)), DEFAULTS.time),
  content: v.fallback(v.picklist(REMINDER_CONTENTS), DEFAULTS.content),
  message: v.fallback(
    v.pipe(v.string(), v.maxLength(MAX_MESSAGE_LENGTH)),
    DEFAULTS.message,
  ),
  monthStartOn: v.fallback(v.boolean(), DEFAULTS.monthStartOn),
  sundayOn: v.fallback(v.boolean(), DEFAULTS.sundayOn),
  scheduledIds: createListSchema(v.string()),
});

export const reminderSettingsSlice = createSlice({
  name: 'reminderSettings',
  initialState: DEFAULTS,
  reducers: {
    updateReminderSettings(reminderSettings, {payload: changes}) {
      Object.assign(reminderSettings, changes);
    },
    setScheduledIds(reminderSettings, {payload: ids}) {
      // An equal list must not cause a write on every return to the foreground.
      if (!shallowEqual([...reminderSettings.scheduledIds], ids)) {
        reminderSettings.scheduledIds = ids;
      }
    },
  },
});

export const {updateReminderSettings, setScheduledIds} =
  reminderSettingsSlice.actions;

export const selectReminderSettings = state => state.reminderSettings;
