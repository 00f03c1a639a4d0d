import {resolveReference} from '../../../../scripts/content/scripture/resolveReference';

const SCRIPTURE = {'1Sam': [['א׃'], ['ב\nג׃', 'ד׃', 'ה׃']]};

function resolveVerseNumbers(reference) {
  return resolveReference(SCRIPTURE, reference).map(verse => verse.verseNumber);
}

test('resolves a verse to its position and its text on one line', () => {
  expect(resolveReference(SCRIPTURE, '1Sam.2.1')).toEqual([
    {bookId: '1Sam', chapterNumber: 2, verseNumber: 1, text: 'ב ג׃'},
  ]);
});

test('resolves a chapter to all its verses', () => {
  expect(resolveVerseNumbers('1Sam.2')).toEqual([1, 2, 3]);
});

test('includes both ends of a range', () => {
  expect(resolveVerseNumbers('1Sam.2.2-3')).toEqual([2, 3]);
});

test.each(['', '1Sam', '1Sam 2:1', '1Sam.2.1-'])(
  'rejects the malformed reference "%s"',
  reference => {
    expect(() => resolveReference(SCRIPTURE, reference)).toThrow('Malformed');
  },
);

test.each(['Sam.1', '1Sam.0', '1Sam.3'])(
  'rejects the unknown book or chapter in %s',
  reference => {
    expect(() => resolveReference(SCRIPTURE, reference)).toThrow('Unknown');
  },
);

test.each(['1Sam.2.0', '1Sam.2.4', '1Sam.2.2-4', '1Sam.2.3-2'])(
  'rejects the verse range of %s',
  reference => {
    expect(() => resolveReference(SCRIPTURE, reference)).toThrow(
      'within verses 1-3',
    );
  },
);

test.each([
  ['[א]', '005B'],
  ['כ\u05BF', '05BF'],
  ['א\u0591', '0591'],
  ['♫א', '266B'],
])('rejects the verse %s for its character U+%s', (text, codePoint) => {
  expect(() => resolveReference({Ruth: [[text]]}, 'Ruth.1')).toThrow(
    `Ruth.1.1 has the unexpected character U+${codePoint}`,
  );
});
