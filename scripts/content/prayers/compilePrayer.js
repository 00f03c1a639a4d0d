import {RITES} from '../../../logic/prayers/rites';
import {readOptionalFile} from './prayerFiles';
import {
  PASSAGE_SCHEMA,
  PRAYER_SCHEMA,
  RITE_SCHEMA,
  SECTION_KINDS,
  SECTION_SCHEMA,
  VALUE_SCHEMAS,
  parseValue,
} from './prayerSchemas';
import {parseRecitedText} from './recitedText';
import {getScriptureRows} from './scriptureRows';

/** Runs `callback`, prefixing `location` to the message of what it throws. */
function runAtLocation(location, callback) {
  try {
    return callback();
  } catch (error) {
    throw new Error(`${location}: ${error.message}`);
  }
}

function getSectionKind(section) {
  const kinds = SECTION_KINDS.filter(kind => section[kind] !== undefined);
  if (kinds.length !== 1) {
    throw new Error(`expected exactly one of ${SECTION_KINDS.join(', ')}`);
  }
  return kinds[0];
}

/** Combines the modifiers of `section` with those of its enclosing groups. */
function mergeModifiers(inherited, section) {
  return {
    rites: inherited.rites.filter(rite => section.rites.includes(rite)),
    gender: section.gender ?? inherited.gender,
    when: section.when ? [...inherited.when, section.when] : inherited.when,
    unless: [...inherited.unless, ...(section.unless ?? [])],
    insertName: section.insertName ?? inherited.insertName,
    continues: section.continues ?? inherited.continues,
  };
}

/** Returns `[{rites, value}]`, covering each of `rites` exactly once. */
function getRiteVariants(value, rites) {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    return [{rites, value}];
  }
  const variants = Object.entries(value).map(([key, riteValue]) => ({
    rites: key
      .split(',')
      .map(rite => parseValue(RITE_SCHEMA, rite.trim()))
      .filter(rite => rites.includes(rite)),
    value: riteValue,
  }));
  for (const rite of rites) {
    const matches = variants.filter(variant => variant.rites.includes(rite));
    if (matches.length !== 1) {
      const fault = matches.length === 0 ? 'missing' : 'duplicate';
      throw new Error(`${fault} rite "${rite}"`);
    }
  }
  return variants;
}

/** Returns the content of each section that one rite's `value` compiles to. */
function compileValue(kind, value, {scripture, unpointedWords}) {
  const parseText = text => parseRecitedText(text, unpointedWords);
  switch (kind) {
    case 'text':
      return [{kind, text: parseText(value)}];
    case 'scripture':
      return getScriptureRows(scripture, [value].flat()).map(text => ({
        kind: 'text',
        text,
      }));
    case 'nights':
      return [{kind, texts: value.map(parseText)}];
    case 'chapters':
      return [{kind, chapterNumbers: value}];
    default:
      return [{kind, text: value}];
  }
}

function compilePassage(name, context) {
  const filePath = `passages/${name}.yaml`;
  if (context.includeNames.includes(name)) {
    throw new Error(`circular include "${name}"`);
  }
  const source = runAtLocation(filePath, () => context.readFile(filePath));
  if (!source) {
    throw new Error(`unknown include "${name}"`);
  }
  return runAtLocation(filePath, () =>
    compileSections(parseValue(PASSAGE_SCHEMA, source).sections, {
      ...context,
      includeNames: [...context.includeNames, name],
      usedIds: new Set(),
    }),
  );
}

function compileSection(source, context) {
  const section = parseValue(SECTION_SCHEMA, source);
  if (context.usedIds.has(section.id)) {
    throw new Error('duplicate id');
  }
  context.usedIds.add(section.id);

  const id = context.idPrefix + section.id;
  const kind = getSectionKind(section);
  const modifiers = mergeModifiers(context.modifiers, section);
  if (kind === 'sections') {
    return compileSections(section.sections, {...context, modifiers});
  }
  if (kind === 'include') {
    const idPrefix = `${id}.`;
    return compilePassage(section.include, {...context, modifiers, idPrefix});
  }
  return getRiteVariants(section[kind], modifiers.rites).flatMap(variant =>
    compileValue(kind, parseValue(VALUE_SCHEMAS[kind], variant.value), {
      scripture: context.scripture,
      unpointedWords: section.unpointedWords,
    }).map((content, index) => ({
      id,
      ...content,
      ...modifiers,
      rites: variant.rites,
      ...(index > 0 && {
        id: `${id}.${index + 1}`,
        continues: false,
        isMidPassage: true,
      }),
    })),
  );
}

function compileSections(sources, context) {
  return sources.flatMap((source, index) =>
    runAtLocation(`section ${source?.id ?? `#${index + 1}`}`, () =>
      compileSection(source, context),
    ),
  );
}

function getOwnRites(riteFallbacks) {
  const ownRites = RITES.filter(rite => !riteFallbacks[rite]);
  for (const rite of Object.values(riteFallbacks)) {
    if (!ownRites.includes(rite)) {
      throw new Error(`riteFallbacks: rite "${rite}" has no text of its own`);
    }
  }
  return ownRites;
}

/**
 * Compiles prayers/<prayerId>.yaml (docs/prayer-format.md) to a flat list of
 * sections, without groups, includes, references or maps of rites. In a
 * compiled section, `when` is a list of condition lists that must all match.
 */
export function compilePrayer(
  prayerId,
  scripture,
  readFile = readOptionalFile,
) {
  const filePath = `prayers/${prayerId}.yaml`;
  return runAtLocation(filePath, () => {
    const source = readFile(filePath);
    if (!source) {
      throw new Error('the file is absent or empty');
    }
    const prayer = parseValue(PRAYER_SCHEMA, source);
    const rites = getOwnRites(prayer.riteFallbacks);
    const sections = compileSections(prayer.sections, {
      scripture,
      readFile,
      idPrefix: '',
      includeNames: [],
      usedIds: new Set(),
      modifiers: {rites, when: [], unless: []},
    }).filter(section => section.rites.length > 0);

    const missingRite = rites.find(
      rite => !sections.some(section => section.rites.includes(rite)),
    );
    if (missingRite) {
      throw new Error(`missing rite "${missingRite}": it has no section`);
    }
    return {...prayer, sections};
  });
}
