import {fireEvent, screen} from '@testing-library/react-native';
import {formatHebrewNumeral} from '../../logic/hebrew/numerals';
import {advanceTimers, pressControls, renderApp} from '../../test/renderApp';
import {scrollToRow} from '../../test/scrollList';

const getField = () => screen.getByTestId('nameReading.field');
const getCounts = () => screen.getByTestId('nameReading.counts');
const getError = () => screen.getByTestId('nameReading.field.error');
const createSavedNames = names => names.map(name => ({name}));

function getSavedNameLabels() {
  return screen
    .queryAllByTestId(/^nameReading\.savedName\./)
    .map(row => row.props.accessibilityLabel);
}

async function renderName(name, appOptions) {
  const app = await renderApp({route: 'NameReading', ...appOptions});
  fireEvent.changeText(getField(), name);
  await advanceTimers();
  return app;
}

describe('a typed name', () => {
  test('refuses a fifth word', async () => {
    const {user} = await renderName('גד דן בן');

    await user.type(getField(), ' חן טל');

    expect(getField()).toHaveDisplayValue('גד דן בן חן');
    expect(getError()).toHaveTextContent(/עד 4 מילים/);
  });

  test('lists 24 verses for three letters', async () => {
    await renderName('דוד');

    const verseIds = new Set();
    for (const rowIndex of [0, 7, 14, 20]) {
      await scrollToRow('nameReading.list', rowIndex);
      screen
        .getAllByTestId(/^nameReading\.verse\./)
        .forEach(verse => verseIds.add(verse.props.testID));
    }

    expect(verseIds.size).toBe(24);
  });
});

describe('the form', () => {
  test('refuses a thirteenth letter', async () => {
    await renderName('אבגדהוזחטיכלמ');

    expect(getError()).toHaveTextContent(/עד 12 אותיות/);
  });

  test('shows a toast for removed characters', async () => {
    await renderName('דוד David');

    expect(screen.getByTestId('toast')).toHaveTextContent(/תווים אחרים הוסרו/);
  });

  test('shows no toast for vowel points', async () => {
    await renderName('דָּוִד');

    expect(screen.queryByTestId('toast')).toBeNull();
  });

  test('explains the page while the name is empty', async () => {
    await renderName('');

    expect(screen.getByTestId('nameReading.empty')).toBeOnTheScreen();
  });

  test('neshama adds 32 verses', async () => {
    await renderName('דוד');

    await pressControls('nameReading.option.hasNeshama');

    expect(getCounts()).toHaveTextContent('1 מתוך 4 מילים · 56 פסוקים');
  });

  test('kera satan ends with its line of Ana BeKoach', async () => {
    await renderName('דוד');
    await pressControls('nameReading.option.hasKeraSatan');

    await scrollToRow('nameReading.list', 75);

    expect(screen.getByTestId('nameReading.closingLine')).toHaveTextContent(
      'קַבֵּל רִנַּת עַמְּךָ, שַׂגְּבֵנוּ טַהֲרֵנוּ נוֹרָא.'.normalize(),
    );
  });
});

describe('the letter strip', () => {
  test('jumps to the section of a letter', async () => {
    await renderName('משה');

    await pressControls('nameReading.letter.2');

    expect(screen.getByTestId('nameReading.heading.2')).toHaveTextContent(
      'אות ה',
    );
  });

  test('follows the scroll position', async () => {
    await renderName('משה');

    await scrollToRow('nameReading.list', 11);

    expect(screen.getByTestId('nameReading.letter.1')).toBeSelected();
  });

  test('pages to the letters that do not fit', async () => {
    await renderName('אברהם יהושע בן אלישבע');
    expect(screen.queryByTestId('nameReading.letter.4')).toBeNull();

    await pressControls('nameReading.nextLettersButton');

    expect(screen.getByTestId('nameReading.letter.4')).toBeOnTheScreen();
  });
});

describe('saved names', () => {
  const savedNames = createSavedNames(['דוד', 'רחל', 'משה']);

  test('one tap opens a name with its options after a restart', async () => {
    const {restart} = await renderName('דוד ');
    await pressControls(
      'nameReading.option.hasKeraSatan',
      'nameReading.saveButton',
    );
    await restart({route: 'NameReading'});

    await pressControls('nameReading.savedName.0');

    expect(getField()).toHaveDisplayValue('דוד');
    expect(getCounts()).toHaveTextContent(/72 פסוקים/);
  });

  test('saving other options replaces those of the name', async () => {
    await renderName('רחל', {savedNames});

    await pressControls(
      'nameReading.option.hasNeshama',
      'nameReading.saveButton',
      'nameReading.clearButton',
    );

    expect(getSavedNameLabels()).toEqual(['דוד', 'רחל, נשמה', 'משה']);
  });

  test('a deleted name stays deleted after a restart', async () => {
    const {restart} = await renderName('', {savedNames});
    await pressControls('nameReading.deleteButton.1');

    await restart({route: 'NameReading'});

    expect(getSavedNameLabels()).toEqual(['דוד', 'משה']);
  });

  test('undo restores a deleted name at its index', async () => {
    await renderName('', {savedNames});
    await pressControls('nameReading.deleteButton.1');

    await pressControls('toast.actionButton');

    expect(getSavedNameLabels()).toEqual(['דוד', 'רחל', 'משה']);
  });

  test('a thirty-first name is refused with the limit', async () => {
    const names = Array.from({length: 30}, (_, index) =>
      formatHebrewNumeral(index + 1),
    );
    await renderName('דוד', {savedNames: createSavedNames(names)});

    await pressControls('nameReading.saveButton');

    expect(screen.getByTestId('toast')).toHaveTextContent(/עד 30 שמות/);
  });
});
