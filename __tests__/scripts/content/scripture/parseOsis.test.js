import {parseOsis} from '../../../../scripts/content/scripture/parseOsis';

const VERSE_START = '<verse sID="Ps.1.1"/>';
const VERSE_END = '<verse eID="Ps.1.1"/>';

function parseVerseText(content) {
  return parseOsis(`<p>${VERSE_START}${content}${VERSE_END}</p>`)[0].text;
}

test('returns only the text between the milestones of a verse', () => {
  const xml = `<p>before${VERSE_START}inside${VERSE_END}after</p>`;

  expect(parseOsis(xml)).toEqual([{osisId: 'Ps.1.1', text: 'inside'}]);
});

test('breaks the line where a verse crosses a poetic line element', () => {
  const xml = `<lg><l>${VERSE_START}first</l><l>second${VERSE_END}</l></lg>`;

  expect(parseOsis(xml)[0].text).toBe('first\nsecond');
});

test('reads XML indentation as a space', () => {
  expect(parseVerseText('first\n\t\tsecond')).toBe('first second');
});

test('separates the words of adjacent table cells', () => {
  const xml = `<row><cell>${VERSE_START}first</cell><cell>second${VERSE_END}</cell></row>`;

  expect(parseOsis(xml)[0].text).toBe('first second');
});

test.each([
  ['before', '<seg type="x-ketiv">ketiv</seg> qere'],
  ['after', 'qere <seg type="x-ketiv">ketiv</seg>'],
])('drops a ketiv that stands %s its qere', (_, content) => {
  expect(parseVerseText(content).trim()).toBe('qere');
});

test('drops the whole of a ketiv that contains another segment', () => {
  const content =
    '<seg type="x-ketiv">k<seg type="x-small">e</seg>tiv</seg>qere';

  expect(parseVerseText(content)).toBe('qere');
});

test('drops editorial notes', () => {
  expect(parseVerseText('text<note type="variant">note</note>')).toBe('text');
});

test.each(['x-big', 'x-small', 'x-suspended'])(
  'unwraps an %s letter without adding a space',
  type => {
    expect(parseVerseText(`w<seg type="${type}">o</seg>rd`)).toBe('word');
  },
);

test('skips a verse that has no end milestone', () => {
  const xml = `<p><verse sID="Isa.66.25"/>repeated${VERSE_START}text${VERSE_END}</p>`;

  expect(parseOsis(xml)).toEqual([{osisId: 'Ps.1.1', text: 'text'}]);
});
