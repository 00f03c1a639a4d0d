import {selectGenderForm} from '../../../logic/prayers/genderForms';
import {getRiteSections} from '../../../logic/prayers/resolvePrayer';
import {GENDERS} from '../../../logic/prayers/rites';
import {getScriptureRows} from './scriptureRows';

function getRecitedTexts(section, scripture) {
  switch (section.kind) {
    case 'text':
      return [section.text];
    case 'nights':
      return section.texts;
    case 'chapters':
      return section.chapterNumbers.map(chapterNumber =>
        getScriptureRows(scripture, [`Ps.${chapterNumber}`]).join(' '),
      );
    default:
      return [];
  }
}

/**
 * Returns each recited section of the compiled `prayer` in `rite` as one line,
 * whatever its conditions. A section with gender forms gives a line for each.
 */
export function getRecitedLines(prayer, rite, scripture) {
  return getRiteSections(prayer, rite)
    .flatMap(section => getRecitedTexts(section, scripture))
    .flatMap(text => [
      ...new Set(GENDERS.map(gender => selectGenderForm(text, gender))),
    ])
    .map(text => text.replaceAll('\n', ' '));
}
