import {createSearchText, POINTED_WORD} from './searchText';

const POINTED_LETTER = /[א-ת][^א-ת ־׃]*/g;

function findRanges(text, pattern) {
  return Array.from(text.matchAll(pattern), match => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** Finds matches that share a space too, such as both words of אלי אלי. */
function findOverlappingRanges(text, source) {
  const lookahead = new RegExp(`(?=(${source}))`, 'g');
  return Array.from(text.matchAll(lookahead), match => ({
    start: match.index,
    end: match.index + match[1].length,
  }));
}

/**
 * Returns the `{start, end}` ranges of the pointed `text` that a result's
 * `patternSources` match. Each range covers consecutive whole words.
 */
export function findMatchRanges(text, patternSources) {
  const searchText = createSearchText(text);
  const matches = patternSources.flatMap(source =>
    findOverlappingRanges(searchText, source),
  );
  const isWordMatched = findRanges(searchText, /\S+/g).map(word =>
    matches.some(({start, end}) => start < word.end && word.start < end),
  );

  const ranges = [];
  findRanges(text, POINTED_WORD).forEach((word, wordIndex) => {
    if (isWordMatched[wordIndex] && isWordMatched[wordIndex - 1]) {
      ranges[ranges.length - 1].end = word.end;
    } else if (isWordMatched[wordIndex]) {
      ranges.push(word);
    }
  });
  return ranges;
}

/** Returns the ranges of the first and last letters of a pointed verse. */
export function findOuterLetterRanges(text) {
  const letters = findRanges(text, POINTED_LETTER);
  return [letters[0], letters[letters.length - 1]];
}

/** Splits `text` at its ascending `ranges` into `{text, isHighlighted}`. */
export function splitByRanges(text, ranges) {
  const offsets = [0, ...ranges.flatMap(({start, end}) => [start, end])];
  return offsets
    .map((offset, index) => ({
      text: text.slice(offset, offsets[index + 1]),
      isHighlighted: index % 2 === 1,
    }))
    .filter(segment => segment.text !== '');
}
