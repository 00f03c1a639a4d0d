import fc from 'fast-check';
import {applyNameInput, isValidName} from '../../../logic/psalms/nameInput';

test.each([
  ['vowel points', 'דָּוִד', 'דוד'],
  ['a geresh', "ג'ורג׳", 'גורג'],
  ['direction marks', '\u200Fדוד\u200E', 'דוד'],
  ['extra spaces', ' משה \u00A0בן\nשרה', 'משה בן שרה'],
  ['a hyphen', 'בת-שבע', 'בת שבע'],
  ['a maqaf', 'בן־ציון', 'בן ציון'],
])('cleans up %s without a report', (_, input, name) => {
  expect(applyNameInput('', input)).toEqual({
    name,
    validationError: null,
    hasRemovedCharacters: false,
  });
});

test.each([...',،;:./\\|_+&•(', ', ', ' / '])(
  'reads "%s" as a space',
  separator => {
    expect(applyNameInput('', `משה${separator}שרה`)).toEqual(
      applyNameInput('', 'משה שרה'),
    );
  },
);

test.each(['דודx', 'ד7וד', 'דוד🙏', 'דוד!'])(
  'reports a removal from %s',
  input => {
    expect(applyNameInput('', input)).toMatchObject({
      name: 'דוד',
      hasRemovedCharacters: true,
    });
  },
);

test('keeps the space that precedes the next word', () => {
  expect(applyNameInput('משה', 'משה ').name).toBe('משה ');
});

test('accepts four words of 12 letters', () => {
  const name = Array(4).fill('אבגדהוזחטיכל').join(' ');

  expect(applyNameInput('', name)).toMatchObject({name, validationError: null});
});

test.each([
  ['a typed fifth word', 'א ב ג ד ', 'א ב ג ד ה', 'א ב ג ד '],
  ['a pasted fifth word', '', 'א ב ג ד ה', 'א ב ג ד'],
  [
    'a space that splits one of four words',
    'אב ג ד ה',
    'א ב ג ד ה',
    'אב ג ד ה',
  ],
])('refuses %s', (_, previousName, input, name) => {
  expect(applyNameInput(previousName, input)).toMatchObject({
    name,
    validationError: 'tooManyWords',
  });
});

test.each([
  ['at the end', 'אבגדהוזחטיכלת'],
  ['at the start', 'תאבגדהוזחטיכל'],
])('refuses a thirteenth letter %s of a word', (_, input) => {
  expect(applyNameInput('אבגדהוזחטיכל', input)).toMatchObject({
    name: 'אבגדהוזחטיכל',
    validationError: 'wordTooLong',
  });
});

test('any input with a letter gives a name that can be stored', () => {
  const inputArbitrary = fc.string({
    unit: fc.constantFrom(...'אבגדהםןשָׁ׳ -\nx7🙏'),
    maxLength: 80,
    size: 'max',
  });

  fc.assert(
    fc.property(inputArbitrary, input => {
      expect(isValidName(applyNameInput('', `${input}א`).name.trim())).toBe(
        true,
      );
    }),
    {seed: 1},
  );
});
