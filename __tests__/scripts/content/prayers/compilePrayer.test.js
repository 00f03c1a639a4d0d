import {compilePrayer} from '../../../../scripts/content/prayers/compilePrayer';
import {
  SAMPLE_SCRIPTURE,
  compileSamplePrayer,
} from '../../../../test/compileSamplePrayer';

const text = 'אָמֵן';

describe('a faulty section fails the build, naming its file and id', () => {
  test.each([
    ['an unknown field', {text, wen: ['shabbat']}, 'wen: unknown field'],
    [
      'an unknown condition',
      {text, when: ['monday']},
      'when.0: unknown condition "monday"',
    ],
    [
      'an unknown negated condition',
      {text, unless: ['monday']},
      'unless.0: unknown condition "monday"',
    ],
    [
      'an unknown reference',
      {scripture: 'Ps.9'},
      'Unknown book or chapter in reference "Ps.9"',
    ],
    ['an unknown include', {include: 'absent'}, 'unknown include "absent"'],
    ['an unknown rite', {text: {italian: text}}, 'unknown rite "italian"'],
    [
      'a missing rite',
      {text: {'mizrach, sephardi, ashkenazi': text}},
      'missing rite "baladi"',
    ],
    [
      'a rite with two texts',
      {rites: ['baladi'], text: {baladi: text, 'mizrach, baladi': text}},
      'duplicate rite "baladi"',
    ],
    ['an unpointed word', {text: 'אָמֵן סלה'}, 'unpointed recited text: סלה'],
    [
      'a word with a dagesh and no vowel',
      {text: 'בּן'},
      'unpointed recited text',
    ],
    [
      'an unpointed gender form',
      {text: '{מוֹדֶה|מודה}'},
      'unpointed recited text: מודה',
    ],
    [
      'an unpointed night',
      {nights: [...Array(48).fill(text), 'יום']},
      'unpointed recited text: יום',
    ],
    ['48 nights', {nights: Array(48).fill(text)}, 'Invalid length'],
    ['an unclosed gender form', {text: '{מוֹדֶה|מוֹדָה'}, 'unexpected "{"'],
    ['an ellipsis', {text: 'אָמֵן...'}, 'unexpected ".."'],
    ['a chapter above 150', {chapters: [151]}, '0: Invalid value'],
    ['two kinds', {text, heading: 'כותרת'}, 'expected exactly one of'],
    ['no kind', {}, 'expected exactly one of'],
  ])('%s', (name, fields, message) => {
    expect(() => compileSamplePrayer([{id: 'faulty', ...fields}])).toThrow(
      `prayers/sample.yaml: section faulty: ${message}`,
    );
  });
});

test('fails on an id that is repeated inside a group', () => {
  const sections = [
    {id: 'amen', text},
    {id: 'group', sections: [{id: 'amen', text}]},
  ];

  expect(() => compileSamplePrayer(sections)).toThrow(
    'section amen: duplicate id',
  );
});

test('names the passage file of a faulty included section', () => {
  const passages = {shared: [{id: 'faulty', text: 'אמן'}]};

  expect(() =>
    compileSamplePrayer([{id: 'ending', include: 'shared'}], {passages}),
  ).toThrow('passages/shared.yaml: section faulty: unpointed recited text');
});

test('fails on a passage that includes itself', () => {
  const sections = [{id: 'loop', include: 'loop'}];

  expect(() =>
    compileSamplePrayer(sections, {passages: {loop: sections}}),
  ).toThrow('circular include "loop"');
});

test('fails on a rite that has no section at all', () => {
  expect(() =>
    compileSamplePrayer([{id: 'amen', rites: ['mizrach'], text}]),
  ).toThrow('prayers/sample.yaml: missing rite "sephardi"');
});

test('fails on a fallback to a rite that has a fallback itself', () => {
  const riteFallbacks = {baladi: 'mizrach', mizrach: 'sephardi'};

  expect(() =>
    compileSamplePrayer([{id: 'amen', text}], {riteFallbacks}),
  ).toThrow('rite "mizrach" has no text of its own');
});

test('fails on a prayer that has no file', () => {
  expect(() => compilePrayer('absent', SAMPLE_SCRIPTURE)).toThrow(
    'prayers/absent.yaml: the file is absent or empty',
  );
});

test('accepts an unpointed word that the section declares', () => {
  const {sections} = compileSamplePrayer([
    {id: 'name', text: 'אדני', unpointedWords: ['אדני']},
  ]);

  expect(sections[0].text).toBe('אדני');
});

test('orders a vowel before a dagesh, as the scripture does', () => {
  const {sections} = compileSamplePrayer([
    {id: 'word', text: 'ב\u05BC\u05B5ן'},
  ]);

  expect(sections[0].text).toBe('ב\u05B5\u05BCן');
});

test('stores a text that rites share once', () => {
  const {sections} = compileSamplePrayer([
    {id: 'amen', text: {'mizrach, sephardi, ashkenazi': text, baladi: 'סֶלָה'}},
  ]);

  expect(sections.map(section => section.text)).toEqual([text, 'סֶלָה']);
});

test('joins a list of references into one paragraph', () => {
  const {sections} = compileSamplePrayer([
    {id: 'verses', scripture: ['Ps.1.2', 'Ps.1.1']},
  ]);

  expect(sections.map(section => section.text)).toEqual(['טוֹב׃ אָז אוֹר׃']);
});

test('splits long scripture between verses into rows of similar length', () => {
  const {sections} = compileSamplePrayer([{id: 'psalm', scripture: 'Ps.2'}]);

  expect(sections.map(section => section.text.split(' ').length)).toEqual([
    70, 60, 70,
  ]);
});
