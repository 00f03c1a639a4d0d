import {
  BRANCH_OFFSETS,
  layOutBranchWords,
} from '../../../logic/psalms/menorahLayout';
import {getVerses} from '../../../logic/psalms/verses';

const branches = getVerses(67)
  .slice(1)
  .map((verse, index) => layOutBranchWords(verse.text, BRANCH_OFFSETS[index]));

test('the branches hold the traditional 49 words', () => {
  expect(branches.map(words => words.length)).toEqual([7, 6, 6, 11, 6, 6, 7]);
});

test('neighboring words do not touch', () => {
  const gaps = branches.flatMap(words =>
    words.slice(1).map((word, index) => {
      const previous = words[index];
      return (
        Math.hypot(word.x - previous.x, word.y - previous.y) -
        (word.width + previous.width) / 2
      );
    }),
  );

  expect(Math.min(...gaps)).toBeGreaterThan(3);
});
