import {screen} from '@testing-library/react-native';
import {createCompletedRecord} from '../../test/createCompletedRecord';
import {TODAY} from '../../test/days';
import {pressControls, renderApp, setAppState} from '../../test/renderApp';
import {scrollToRow} from '../../test/scrollList';

const DAY_25_MORNING = '2027-02-02T10:00:00+02:00';
const DAY_26_MORNING = '2027-02-03T10:00:00+02:00';

// Without the opening prayer, verse n of a whole chapter is row n.
const settings = {showOpenClose: false};

const getProgressText = () =>
  screen.getByTestId('home.progress').props['aria-valuetext'];

async function scrollToVerse(verseNumber) {
  await scrollToRow('reader.list', verseNumber);
}

async function moveClock(services, now) {
  services.clock.setNow(now);
  await setAppState('active');
}

describe('a chapter', () => {
  test('counts once its end was reached and the reader moves on', async () => {
    await renderApp({settings});

    await pressControls(
      'home.readButton',
      'reader.nextButton',
      'reader.backButton',
    );

    expect(getProgressText()).toBe('1 מתוך 6');
  });

  test('does not count before the reader moves on', async () => {
    await renderApp({settings});

    await pressControls('home.readButton', 'reader.backButton');

    expect(getProgressText()).toBe('0 מתוך 6');
  });

  test('does not count when it is skipped', async () => {
    await renderApp({now: DAY_25_MORNING});

    await pressControls(
      'home.readButton',
      'reader.nextButton',
      'reader.homeButton',
    );

    expect(getProgressText()).toBe('0 מתוך 1');
  });

  test('that was skipped can be marked at the end of the portion', async () => {
    await renderApp({now: DAY_25_MORNING});

    await pressControls(
      'home.readButton',
      'reader.nextButton',
      'reader.markAllReadButton',
      'reader.homeButton',
    );

    expect(getProgressText()).toBe('1 מתוך 1');
  });

  test('of the day counts when it is opened from the index', async () => {
    await renderApp({route: 'PsalmsIndex', settings});

    await pressControls(
      'psalmsIndex.chapter.23',
      'reader.nextButton',
      'reader.backButton',
      'psalmsIndex.backButton',
    );

    expect(getProgressText()).toBe('1 מתוך 6');
  });
});

describe('the first half of chapter 119', () => {
  async function finishPortion() {
    await scrollToVerse(90);
    await pressControls('reader.nextButton', 'reader.homeButton');
  }

  async function openPortion() {
    const app = await renderApp({now: DAY_25_MORNING, settings});
    await pressControls('home.readButton');
    return app;
  }

  test('stays complete across a restart', async () => {
    const {restart} = await openPortion();
    await finishPortion();

    await restart();

    expect(screen.getByTestId('home.portionCaption')).toHaveTextContent(
      'הקריאה של היום הושלמה',
    );
  });

  test('does not complete the second half', async () => {
    const {services} = await openPortion();
    await finishPortion();

    await moveClock(services, DAY_26_MORNING);

    expect(getProgressText()).toBe('0 מתוך 1');
  });

  test('stays on screen when the day turns', async () => {
    const {services} = await openPortion();

    await moveClock(services, DAY_26_MORNING);

    expect(screen.getByTestId('reader.title')).toHaveTextContent(
      'פרק קיט, א–צו',
    );
  });

  test('counts for the day on which it was opened', async () => {
    const {services, store} = await openPortion();
    await moveClock(services, DAY_26_MORNING);

    await finishPortion();

    expect(store.getState().progress.portionRecords).toEqual([
      createCompletedRecord(TODAY + 21),
    ]);
  });
});

test.each([
  [1, 96, '1 מתוך 1'],
  [97, 170, '0 מתוך 1'],
])(
  'on day 25, the whole of chapter 119 read from verse %i to %i gives %s',
  async (verseNumber, lastVerseNumber, progressText) => {
    await renderApp({
      now: DAY_25_MORNING,
      settings,
      route: 'Reader',
      params: {chapterNumber: 119, verseNumber},
    });
    await scrollToVerse(lastVerseNumber);

    await pressControls('reader.nextButton', 'reader.backButton');

    expect(getProgressText()).toBe(progressText);
  },
);

test('a chapter opened by itself counts for the day on which it was opened', async () => {
  const {services, store} = await renderApp({
    route: 'Reader',
    params: {chapterNumber: 23},
  });
  await moveClock(services, DAY_25_MORNING);

  await pressControls('reader.nextButton');

  expect(store.getState().progress.portionRecords).toMatchObject([
    {dayNumber: TODAY, readChapterNumbers: [23]},
  ]);
});

describe('a change of plan', () => {
  async function choosePlan(plan) {
    await pressControls(
      'tabs.settings',
      'settings.plan',
      `settings.planSheet.${plan}`,
      'tabs.home',
    );
  }

  const progress = {portionRecords: [createCompletedRecord(TODAY)]};

  test('shows the progress of the new plan', async () => {
    await renderApp({progress});

    await choosePlan('weekly');

    expect(getProgressText()).toBe('0 מתוך 22');
  });

  test('keeps the progress of the old plan', async () => {
    await renderApp({progress});

    await choosePlan('weekly');
    await choosePlan('monthly');

    expect(getProgressText()).toBe('6 מתוך 6');
  });
});

describe('on Sunday, after Friday was completed', () => {
  function renderSunday() {
    return renderApp({
      now: '2027-01-17T10:00:00+02:00',
      progress: {portionRecords: [createCompletedRecord(TODAY + 3)]},
    });
  }

  test('the catch-up row opens the portion of Shabbat', async () => {
    await renderSunday();

    await pressControls('home.catchUpRow');

    expect(screen.getByTestId('reader.title')).toHaveTextContent('פרק מד');
  });

  test('a dismissed catch-up row stays away after a restart', async () => {
    const {restart} = await renderSunday();

    await pressControls('home.catchUpRow.dismissButton');
    await restart();

    expect(screen.queryByTestId('home.catchUpRow')).toBeNull();
  });
});
