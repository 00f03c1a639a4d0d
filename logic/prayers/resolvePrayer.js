import {filterDateConditions, getTiming, matchesConditions} from './conditions';
import {selectGenderForm} from './genderForms';

/** Returns the sections of the compiled `prayer` in `rite` or its fallback. */
export function getRiteSections(prayer, rite) {
  const shownRite = prayer.riteFallbacks[rite] ?? rite;
  return prayer.sections.filter(section => section.rites.includes(shownRite));
}

/** Returns `section` as it is shown, or null if it is hidden. */
function resolveSection(section, options) {
  const {gender, conditionIds = [], nightNumber = 1} = options;
  const eveningConditionIds = options.eveningConditionIds ?? conditionIds;
  const isDaytimeMatch = matchesConditions(section, conditionIds);
  const isEveningMatch = matchesConditions(section, eveningConditionIds);
  const isGenderMatch = !section.gender || section.gender === gender;
  if (!isGenderMatch || !(isDaytimeMatch || isEveningMatch)) {
    return null;
  }

  const activeIds = [
    ...(isDaytimeMatch ? conditionIds : []),
    ...(isEveningMatch ? eveningConditionIds : []),
  ];
  const text = section.texts?.[nightNumber - 1] ?? section.text ?? '';
  return {
    ...section,
    text: selectGenderForm(text, gender),
    insertIds: filterDateConditions(
      section.when.flat().filter(id => activeIds.includes(id)),
    ),
    timing: getTiming(isDaytimeMatch, isEveningMatch),
  };
}

function getRowKind({id, kind}) {
  if (kind === 'nights' && id === 'count') {
    return 'count';
  }
  return kind === 'text' || kind === 'nights' ? 'paragraph' : kind;
}

/** Groups each section with those that continue its paragraph. */
function groupSectionsByRow(sections) {
  const groups = [];
  for (const section of sections) {
    const lastGroup = groups[groups.length - 1];
    const isContinuation =
      section.continues &&
      lastGroup &&
      [lastGroup[0], section].every(item => getRowKind(item) === 'paragraph');
    if (isContinuation) {
      lastGroup.push(section);
    } else {
      groups.push([section]);
    }
  }
  return groups;
}

/** Returns whether a row or segment depends on the date, and so is tinted. */
export function isMarked({insertIds, timing}) {
  return insertIds.length > 0 || timing !== null;
}

/** What all of `sections` share marks the row; the rest marks its segments. */
function createRow(sections) {
  const [first] = sections;
  const isRowMarked = sections.every(isMarked);
  const hasOneTiming = sections.every(({timing}) => timing === first.timing);
  return {
    id: first.id,
    kind: getRowKind(first),
    text: sections.map(section => section.text).join(' '),
    chapterNumbers: first.chapterNumbers,
    isMidPassage: Boolean(first.isMidPassage),
    insertIds: isRowMarked
      ? filterDateConditions(sections.flatMap(section => section.insertIds))
      : [],
    timing: hasOneTiming ? first.timing : null,
    segments: sections.map(section => ({
      id: section.id,
      text: section.text,
      insertIds: isRowMarked ? [] : section.insertIds,
      timing: hasOneTiming ? null : section.timing,
    })),
  };
}

/**
 * Returns the rows of the compiled `prayer` for `options`: `rite`, `gender`,
 * `conditionIds`, `nightNumber` (1 to 49), and `eveningConditionIds` when it is
 * unknown whether the sun has set.
 *
 * A row's `kind` is heading, instruction, paragraph, count or chapters. A row,
 * or else a segment of it, has the `insertIds` that it is shown for, and a
 * `timing` of untilSunset or fromSunset if only one of the two dates has it.
 */
export function resolvePrayer(prayer, options) {
  const sections = getRiteSections(prayer, options.rite)
    .map(section => resolveSection(section, options))
    .filter(section => section !== null);
  return groupSectionsByRow(sections).map(createRow);
}
