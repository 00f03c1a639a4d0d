import {
  createExactPhrase,
  createLoosePhrase,
  createModernFragment,
  createModernPhrase,
  createPrefixedPhrase,
  createUnfinishedLoosePhrase,
} from './patterns';
import {findCandidates} from './searchIndex';
import {createSkeleton} from './searchText';

// Best first. A text that passes none has the query only inside longer words.
const RANKING_RULES = [
  createExactPhrase,
  createModernPhrase,
  createPrefixedPhrase,
];
// Loose spellings also match unrelated words, so they only fill a short list.
const SHORT_LIST_LENGTH = 10;

/** Splits `textIndexes` by whether their text matches the pattern `source`. */
function partitionTexts({searchTexts}, textIndexes, source) {
  const matched = [];
  const unmatched = [];
  // Compiling a pattern is the main cost of a typical query.
  if (textIndexes.length > 0) {
    const pattern = new RegExp(source);
    textIndexes.forEach(textIndex => {
      const list = pattern.test(searchTexts[textIndex]) ? matched : unmatched;
      list.push(textIndex);
    });
  }
  return {matched, unmatched};
}

/** Orders `textIndexes` by the first ranking rule that each text passes. */
function rankTexts(index, textIndexes, terms) {
  let ranked = [];
  let remaining = textIndexes;
  for (const createSource of RANKING_RULES) {
    const partition = partitionTexts(index, remaining, createSource(terms));
    ranked = ranked.concat(partition.matched);
    remaining = partition.unmatched;
  }
  return ranked.concat(remaining);
}

function createMatches(textIndexes, patternSources, isApproximate = false) {
  return textIndexes.map(textIndex => ({
    textIndex,
    patternSources,
    isApproximate,
  }));
}

function matchAsPhrase(index, terms) {
  const source = createModernFragment(terms);
  const candidates = findCandidates(index, terms);
  const {matched, unmatched} = partitionTexts(index, candidates, source);
  const matches = createMatches(rankTexts(index, matched, terms), [source]);

  function addMatches(looseSource) {
    const looseTexts = partitionTexts(index, unmatched, looseSource).matched;
    matches.push(...createMatches(looseTexts, [looseSource]));
  }
  if (matches.length < SHORT_LIST_LENGTH) {
    addMatches(createLoosePhrase(terms));
  }
  if (matches.length === 0) {
    addMatches(createUnfinishedLoosePhrase(terms));
  }
  return matches;
}

function matchInAnyOrder(index, terms) {
  const longestFirst = [...terms].sort(
    (first, second) =>
      createSkeleton(second[0]).length - createSkeleton(first[0]).length,
  );
  const patternSources = longestFirst.map(term => createPrefixedPhrase([term]));
  const textIndexes = patternSources.reduce(
    (candidates, source) => partitionTexts(index, candidates, source).matched,
    findCandidates(index, longestFirst.slice(0, 1)),
  );
  return createMatches(textIndexes, patternSources, true);
}

/** The rarest combination of terms says most about the query, so it leads. */
function matchWithoutOneTerm(index, terms) {
  return terms
    .map(omittedTerm => terms.filter(term => term !== omittedTerm))
    .map(otherTerms => matchInAnyOrder(index, otherTerms))
    .sort((first, second) => first.length - second.length)
    .flat();
}

function matchApproximately(index, terms) {
  // No word has one letter: such a term is a verse number or unfinished.
  const wordTerms = terms.filter(spellings => spellings[0].length > 1);
  if (wordTerms.length === 0) {
    return [];
  }
  const matches = matchInAnyOrder(index, wordTerms);
  return matches.length > 0 || wordTerms.length === 1
    ? matches
    : matchWithoutOneTerm(index, wordTerms);
}

/**
 * Returns the texts of `index` that match `terms`, best first, as
 * `{textIndex, patternSources, isApproximate}`. `patternSources` locate the
 * match. An approximate match lacks one term or the order of the terms.
 */
export function findMatches(index, terms) {
  if (terms.length === 0) {
    return [];
  }
  const matches = matchAsPhrase(index, terms);
  return matches.length > 0 || terms.length === 1
    ? matches
    : matchApproximately(index, terms);
}

/** Returns whether `matches` has a match that is not approximate. */
export function hasPhraseMatch(matches) {
  return matches.some(match => !match.isApproximate);
}
