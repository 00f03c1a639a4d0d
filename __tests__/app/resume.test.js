import {screen} from '@testing-library/react-native';
import {createCompletedRecord} from '../../test/createCompletedRecord';
import {createStoredItems} from '../../test/createStoredItems';
import {TODAY} from '../../test/days';
import {createFakeStorage} from '../../test/fakes/createFakeStorage';
import {pressControls, renderApp} from '../../test/renderApp';
import {scrollToRow} from '../../test/scrollList';

const TODAYS_KEY = {plan: 'monthly', dayNumber: TODAY};

// Without the opening prayer, verse n of a whole chapter is row n.
const settings = {showOpenClose: false};
const progress = {
  portionRecords: [
    {
      ...TODAYS_KEY,
      readChapterNumbers: [],
      position: {chapterNumber: 25, verseNumber: 5},
    },
  ],
  otherReading: {source: {}, position: {chapterNumber: 78, verseNumber: 40}},
};

const getReadButton = () => screen.getByTestId('home.readButton');
const getContinueRow = () => screen.getByTestId('home.continueRow');

describe('the portion', () => {
  test('continues at the same verse after a restart', async () => {
    const {restart} = await renderApp({
      now: '2027-02-02T10:00:00+02:00',
      settings,
    });
    await pressControls('home.readButton');
    await scrollToRow('reader.list', 60);

    await restart();
    await pressControls('home.readButton');

    expect(screen.getByTestId('reader.verse.60')).toBeOnTheScreen();
  });

  test('names its position on Read', async () => {
    await renderApp({settings});
    await pressControls(
      'home.readButton',
      'reader.nextButton',
      'reader.nextButton',
    );
    await scrollToRow('reader.list', 5);

    await pressControls('reader.backButton');

    expect(getReadButton()).toHaveAccessibleName('להמשך · פרק כה, פסוק ה');
  });

  test('opens at its position from a reminder too', async () => {
    await renderApp({route: 'Reader', params: TODAYS_KEY, progress});

    expect(screen.getByTestId('reader.headerSubtitle')).toHaveTextContent(
      /3 מתוך 6/,
    );
  });

  test('keeps a position when it is read again', async () => {
    await renderApp({
      progress: {portionRecords: [createCompletedRecord(TODAY)]},
    });

    await pressControls(
      'home.readButton',
      'reader.nextButton',
      'reader.backButton',
    );

    expect(getReadButton()).toHaveAccessibleName('להמשך · פרק כד');
  });

  test('can be continued after the day has turned', async () => {
    await renderApp({now: '2027-01-13T10:00:00+02:00', progress});

    await pressControls('home.interruptedRow');

    expect(screen.getByTestId('reader.headerSubtitle')).toHaveTextContent(
      'יום ד׳ לחודש · 3 מתוך 6',
    );
  });

  test('read from the index moves its own position and not the other', async () => {
    await renderApp({route: 'Reader', params: {chapterNumber: 26}, progress});

    await pressControls('reader.nextButton', 'reader.backButton');

    expect(getReadButton()).toHaveAccessibleName('להמשך · פרק כז');
    expect(getContinueRow()).toHaveTextContent(/פרק עח, פסוק מ$/);
  });
});

test('a reading outside the portion has its own row after a restart', async () => {
  const {restart} = await renderApp({
    route: 'Reader',
    params: {chapterNumber: 78},
    settings,
  });
  await scrollToRow('reader.list', 30);

  await restart();

  expect(getContinueRow()).toHaveTextContent(/פרק עח, פסוק ל$/);
});

test('a position inside chapter 67 opens as verses', async () => {
  await renderApp({
    route: 'Reader',
    params: {chapterNumber: 67, verseNumber: 5},
  });

  expect(screen.getByTestId('reader.verse.5')).toBeOnTheScreen();
});

describe('neither position is replaced by', () => {
  test.each([
    [
      'a search result',
      {chapterNumber: 27, isLookup: true},
      ['reader.nextButton'],
    ],
    ['a chapter that is opened and left', {chapterNumber: 90}, []],
    [
      'a missed portion that is opened and left',
      {...TODAYS_KEY, dayNumber: TODAY - 1},
      [],
    ],
  ])('%s', async (_, params, testIDs) => {
    const {store} = await renderApp({route: 'Reader', params, progress});

    await pressControls(...testIDs, 'reader.backButton');

    expect(store.getState().progress).toMatchObject(progress);
  });

  test('opening the portion while storage cannot be read', async () => {
    const storage = createFakeStorage(createStoredItems({progress}));
    storage.getItem.mockRejectedValueOnce(new Error('I/O error'));
    const {store} = await renderApp({services: {storage}});

    await pressControls(
      'home.readButton',
      'reader.backButton',
      'storageBanner.recoverButton',
    );

    expect(store.getState().progress).toMatchObject(progress);
  });
});
