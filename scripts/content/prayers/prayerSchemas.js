import * as v from 'valibot';
import {getSeasonDayCount, SEASON_IDS} from '../../../logic/calendar/seasons';
import {CONDITION_IDS} from '../../../logic/prayers/conditions';
import {GENDERS, RITES} from '../../../logic/prayers/rites';
import {CHAPTER_COUNT} from '../../../logic/psalms/readingPlans';

function createChoiceSchema(name, options) {
  return v.picklist(options, issue => `unknown ${name} ${issue.received}`);
}

function createListSchema(itemSchema) {
  return v.pipe(v.array(itemSchema), v.nonEmpty());
}

function createFieldsSchema(entries) {
  return v.strictObject(entries, issue =>
    issue.expected === 'never'
      ? 'unknown field'
      : `expected ${issue.expected}, received ${issue.received}`,
  );
}

const STRING_SCHEMA = v.pipe(v.string(), v.trim(), v.nonEmpty());
const TITLE_SCHEMA = v.pipe(STRING_SCHEMA, v.normalize());
const SECTIONS_SCHEMA = createListSchema(v.unknown());
const CONDITIONS_SCHEMA = createListSchema(
  createChoiceSchema('condition', CONDITION_IDS),
);

export const RITE_SCHEMA = createChoiceSchema('rite', RITES);

/** The schema of one rite's value, for each kind of section that has text. */
export const VALUE_SCHEMAS = {
  heading: TITLE_SCHEMA,
  instruction: TITLE_SCHEMA,
  text: STRING_SCHEMA,
  scripture: v.union([STRING_SCHEMA, createListSchema(STRING_SCHEMA)]),
  nights: v.pipe(v.array(STRING_SCHEMA), v.length(getSeasonDayCount('omer'))),
  chapters: createListSchema(
    v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(CHAPTER_COUNT)),
  ),
};

export const SECTION_KINDS = [
  ...Object.keys(VALUE_SCHEMAS),
  'include',
  'sections',
];

export const SECTION_SCHEMA = createFieldsSchema({
  id: STRING_SCHEMA,
  ...v.entriesFromList(Object.keys(VALUE_SCHEMAS), v.optional(v.unknown())),
  include: v.optional(STRING_SCHEMA),
  sections: v.optional(SECTIONS_SCHEMA),
  rites: v.optional(createListSchema(RITE_SCHEMA), RITES),
  gender: v.optional(createChoiceSchema('gender', GENDERS)),
  when: v.optional(CONDITIONS_SCHEMA),
  unless: v.optional(CONDITIONS_SCHEMA),
  insertName: v.optional(TITLE_SCHEMA),
  continues: v.optional(v.boolean()),
  unpointedWords: v.optional(v.array(STRING_SCHEMA), []),
});

export const PASSAGE_SCHEMA = createFieldsSchema({sections: SECTIONS_SCHEMA});

export const PRAYER_SCHEMA = createFieldsSchema({
  title: TITLE_SCHEMA,
  season: v.optional(createChoiceSchema('season', SEASON_IDS)),
  riteFallbacks: v.optional(v.record(RITE_SCHEMA, RITE_SCHEMA), {}),
  sections: SECTIONS_SCHEMA,
});

/** Returns `value` as parsed by `schema`, or throws its first issue. */
export function parseValue(schema, value) {
  const result = v.safeParse(schema, value);
  if (result.success) {
    return result.output;
  }
  const [issue] = result.issues;
  const fieldPath = v.getDotPath(issue);
  throw new Error(fieldPath ? `${fieldPath}: ${issue.message}` : issue.message);
}
