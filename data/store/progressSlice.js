import {createSlice} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {
  getPortionRecord,
  isSamePortion,
} from '../../logic/progress/portionProgress';
import {PLANS} from '../../logic/psalms/readingPlans';
import {
  chapterNumberSchema,
  createListSchema,
  createObjectSchema,
  integerSchema,
} from './schemaBuilders';

// Enough for a month of both plans, plus the days that can be marked ahead.
export const MAX_PORTION_RECORD_COUNT = 100;

const positionSchema = v.object({
  chapterNumber: chapterNumberSchema,
  verseNumber: v.pipe(integerSchema, v.minValue(1)),
});
const sourceSchema = v.union([
  v.object({
    chapterNumbers: v.pipe(v.array(chapterNumberSchema), v.nonEmpty()),
    title: v.string(),
  }),
  v.object({}),
]);

export const progressSchema = createObjectSchema({
  portionRecords: createListSchema(
    v.object({
      plan: v.picklist(PLANS),
      dayNumber: integerSchema,
      readChapterNumbers: createListSchema(chapterNumberSchema),
      position: v.fallback(v.nullable(positionSchema), null),
    }),
  ),
  otherReading: v.fallback(
    v.nullable(v.object({source: sourceSchema, position: positionSchema})),
    null,
  ),
  dismissedCatchUpDayNumber: v.fallback(integerSchema, 0),
});

/** Moves the record to the end, so that the least recently changed one expires. */
function updatePortionRecord(progress, portionKey, changes) {
  const {portionRecords} = progress;
  progress.portionRecords = [
    ...portionRecords.filter(record => !isSamePortion(record, portionKey)),
    {...getPortionRecord(portionRecords, portionKey), ...changes},
  ].slice(-MAX_PORTION_RECORD_COUNT);
}

export const progressSlice = createSlice({
  name: 'progress',
  initialState: v.getFallback(progressSchema),
  reducers: {
    setChaptersRead(progress, {payload: {portionKey, chapterNumbers, isRead}}) {
      const record = getPortionRecord(progress.portionRecords, portionKey);
      const others = record.readChapterNumbers.filter(
        chapterNumber => !chapterNumbers.includes(chapterNumber),
      );
      const isPositionPassed =
        isRead && chapterNumbers.includes(record.position?.chapterNumber);
      updatePortionRecord(progress, portionKey, {
        readChapterNumbers: isRead ? [...others, ...chapterNumbers] : others,
        position: isPositionPassed ? null : record.position,
      });
    },
    setPortionPosition(progress, {payload: {portionKey, position}}) {
      updatePortionRecord(progress, portionKey, {position});
    },
    setOtherReading(progress, {payload: otherReading}) {
      progress.otherReading = otherReading;
    },
    dismissCatchUp(progress, {payload: dayNumber}) {
      progress.dismissedCatchUpDayNumber = dayNumber;
    },
  },
});

export const {
  setChaptersRead,
  setPortionPosition,
  setOtherReading,
  dismissCatchUp,
} = progressSlice.actions;

export const selectPortionRecords = state => state.progress.portionRecords;
