import {createSearchText, createSkeleton} from './searchText';

// More terms narrow little further, and their spellings multiply.
const MAX_NARROWING_TERM_COUNT = 3;

/**
 * Returns a serializable index of `texts`: the search text of each, their
 * skeletons joined into one string, and the offset at which each one ends.
 */
export function createSearchIndex(texts) {
  const searchTexts = texts.map(createSearchText);
  const endOffsets = [];
  let skeletons = '';
  for (const searchText of searchTexts) {
    skeletons += `${createSkeleton(searchText)}\n`;
    endOffsets.push(skeletons.length);
  }
  return {searchTexts, skeletons, endOffsets};
}

function findTextsWithSkeleton({skeletons, endOffsets}, skeleton) {
  const textIndexes = [];
  let textIndex = 0;
  let offset = skeletons.indexOf(skeleton);
  // An empty skeleton is also found at the end of the string.
  while (offset !== -1 && offset < skeletons.length) {
    while (endOffsets[textIndex] <= offset) {
      textIndex += 1;
    }
    textIndexes.push(textIndex);
    offset = skeletons.indexOf(skeleton, endOffsets[textIndex]);
  }
  return textIndexes;
}

/** Returns the phrase's skeleton for each combination of spellings. */
function listPhraseSkeletons(terms) {
  return terms.reduce(
    (starts, spellings) =>
      starts.flatMap(start =>
        spellings.map(spelling => start + createSkeleton(spelling)),
      ),
    [''],
  );
}

/** Returns the ascending union of two ascending arrays. */
function mergeAscending(first, second) {
  const union = [];
  let secondIndex = 0;
  first.forEach(value => {
    while (second[secondIndex] < value) {
      union.push(second[secondIndex]);
      secondIndex += 1;
    }
    if (second[secondIndex] !== value) {
      union.push(value);
    }
  });
  return union.concat(second.slice(secondIndex));
}

/**
 * Returns the ascending indexes of the texts that can have `terms` as a phrase.
 * An `indexOf` pass spares most texts the slower regular expressions.
 */
export function findCandidates(index, terms) {
  return listPhraseSkeletons(terms.slice(0, MAX_NARROWING_TERM_COUNT))
    .map(skeleton => findTextsWithSkeleton(index, skeleton))
    .reduce(mergeAscending);
}
