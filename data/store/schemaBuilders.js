import * as v from 'valibot';
import {CHAPTER_COUNT} from '../../logic/psalms/readingPlans';

export const integerSchema = v.pipe(v.number(), v.integer());

export const chapterNumberSchema = v.pipe(
  integerSchema,
  v.minValue(1),
  v.maxValue(CHAPTER_COUNT),
);

/** Every entry must have a fallback, so that an invalid field resets alone. */
export function createObjectSchema(entries) {
  const schema = v.object(entries);
  return v.fallback(schema, v.parse(schema, {}));
}

/** Drops the invalid items of a stored list and keeps the others. */
export function createListSchema(itemSchema) {
  const parseValidItems = items =>
    items
      .map(item => v.safeParse(itemSchema, item))
      .filter(result => result.success)
      .map(result => result.output);
  return v.fallback(
    v.pipe(v.array(v.unknown()), v.transform(parseValidItems)),
    [],
  );
}
