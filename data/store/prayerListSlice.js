import {createSlice} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {
  deleteDivider,
  insertDivider,
  moveItem,
  reconcileItems,
} from '../../logic/prayers/prayerList';
import {createListSchema} from './schemaBuilders';

const DEFAULT_ITEMS = reconcileItems([]);

const itemSchema = v.variant('kind', [
  v.object({id: v.string(), kind: v.literal('divider')}),
  v.object({
    id: v.string(),
    kind: v.literal('prayer'),
    prayerId: v.string(),
    hidden: v.fallback(v.boolean(), false),
  }),
]);

export const prayerListSchema = v.fallback(
  v.pipe(createListSchema(itemSchema), v.transform(reconcileItems)),
  DEFAULT_ITEMS,
);

export const prayerListSlice = createSlice({
  name: 'prayerList',
  initialState: DEFAULT_ITEMS,
  reducers: {
    movePrayerListItem: (items, {payload: {fromIndex, toIndex}}) =>
      moveItem(items, fromIndex, toIndex),
    setPrayerHidden(items, {payload: {prayerId, isHidden}}) {
      items.find(item => item.prayerId === prayerId).hidden = isHidden;
    },
    addDivider: (items, {payload: index}) => insertDivider(items, index),
    removeDivider: (items, {payload: id}) => deleteDivider(items, id),
  },
});

export const {movePrayerListItem, setPrayerHidden, addDivider, removeDivider} =
  prayerListSlice.actions;

export const selectPrayerListItems = state => state.prayerList;
