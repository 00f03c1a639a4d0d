import {createSlice} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {GENDERS, RITES} from '../../logic/prayers/rites';
import {PLANS} from '../../logic/psalms/readingPlans';
import {
  AUTO_SCROLL_SPEED,
  TEXT_SCALE,
  UI_SCALE,
} from '../../logic/settings/scales';
import {createObjectSchema} from './schemaBuilders';

export const SETTING_OPTIONS = {
  theme: ['light', 'dark', 'lightNoir', 'darkNoir'],
  align: ['right', 'center'],
  rite: RITES,
  gender: GENDERS,
  homeCard: ['date', 'verse'],
  plan: PLANS,
  seasonalMode: ['auto', 'always'],
};

function createOptionSchema(settingName, defaultValue) {
  return v.fallback(v.picklist(SETTING_OPTIONS[settingName]), defaultValue);
}

function createRangeSchema({min, max, base}) {
  return v.fallback(v.pipe(v.number(), v.minValue(min), v.maxValue(max)), base);
}

export const settingsSchema = createObjectSchema({
  theme: createOptionSchema('theme', 'light'),
  textScale: createRangeSchema(TEXT_SCALE),
  uiScale: createRangeSchema(UI_SCALE),
  autoScrollSpeed: createRangeSchema(AUTO_SCROLL_SPEED),
  align: createOptionSchema('align', 'right'),
  fullScreen: v.fallback(v.boolean(), false),
  showSubtitles: v.fallback(v.boolean(), true),
  showOpenClose: v.fallback(v.boolean(), true),
  rite: createOptionSchema('rite', 'sephardi'),
  gender: createOptionSchema('gender', 'm'),
  homeCard: createOptionSchema('homeCard', 'date'),
  plan: createOptionSchema('plan', 'monthly'),
  seasonalMode: createOptionSchema('seasonalMode', 'auto'),
  cityId: v.fallback(v.nullable(v.string()), null),
});

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: v.getFallback(settingsSchema),
  reducers: {
    updateSettings(settings, {payload: changes}) {
      Object.assign(settings, changes);
    },
  },
});

export const {updateSettings} = settingsSlice.actions;
