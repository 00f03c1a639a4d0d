import {screen} from '@testing-library/react-native';
import {PALETTES} from '../../styles/palettes';
import {createFavorites} from '../../test/createStoredItems';
import {CLOCK_POLL_INTERVAL_MS} from '../../hooks/useClockSnapshot';
import {advanceTimers, renderApp, setAppState} from '../../test/renderApp';

const getPortionTitle = () => screen.getByTestId('home.dailyPortion');

describe('a fresh install', () => {
  test('shows the monthly chapters of the day', async () => {
    await renderApp();

    expect(getPortionTitle()).toHaveTextContent('פרקים כג–כח');
  });

  test('opens chapter 1 with vowel points on the first of the month', async () => {
    const {user} = await renderApp({now: '2027-01-09T19:00:00+02:00'});

    await user.press(screen.getByTestId('home.readButton'));

    expect(screen.getByTestId('reader.verse.1')).toHaveTextContent(
      'אַשְׁרֵי הָאִישׁ'.normalize(),
      {exact: false},
    );
  });
});

describe('the weekly plan', () => {
  test.each([
    ['Monday', '2027-01-11', 'פרק ל', 'יום שני · 1 מתוך 21'],
    ['Tuesday', '2027-01-12', 'פרק נא', 'יום שלישי · 1 מתוך 22'],
  ])('Read opens the portion of %s', async (_, date, title, subtitle) => {
    const {user} = await renderApp({
      now: `${date}T10:00:00+02:00`,
      settings: {plan: 'weekly'},
    });

    await user.press(screen.getByTestId('home.readButton'));

    expect(screen.getByTestId('reader.title')).toHaveTextContent(title);
    expect(screen.getByTestId('reader.headerSubtitle')).toHaveTextContent(
      subtitle,
    );
  });
});

describe('the theme switch', () => {
  async function switchToDarkNoir() {
    const app = await renderApp();
    await app.user.press(screen.getByTestId('home.themeButton'));
    await app.user.press(screen.getByRole('radio', {name: 'נואר כהה'}));
    await app.user.press(screen.getByTestId('home.themeSheet.closeButton'));
    await advanceTimers();
    return app;
  }

  test.each([
    ['Settings', 'settings'],
    ['Search', 'search'],
    ['PsalmsIndex', 'psalmsIndex'],
    ['Reader', 'reader'],
  ])('changes %s', async (route, testID) => {
    const {navigate} = await switchToDarkNoir();

    await navigate(route, {chapterNumber: 1});

    expect(screen.getByTestId(testID)).toHaveStyle({
      backgroundColor: '#000000',
    });
  });

  test('survives a restart', async () => {
    const {restart} = await switchToDarkNoir();

    await restart();

    expect(screen.getByTestId('home')).toHaveStyle({
      backgroundColor: PALETTES.darkNoir.background,
    });
  });
});

describe('the home card', () => {
  test('shows the Hebrew date and its occasions', async () => {
    await renderApp({now: '2026-12-10T10:00:00+02:00'});

    expect(screen.getByTestId('home.card')).toHaveAccessibleName(
      'ל׳ בכסלו תשפ״ז, יום חמישי · ראש חודש טבת · חנוכה',
    );
  });

  test('switches to a verse on a tap', async () => {
    const {user} = await renderApp();

    await user.press(screen.getByTestId('home.card'));

    expect(screen.getByTestId('home.card')).toHaveTextContent(
      /׃(תהילים|שיר השירים) /,
    );
  });
});

describe('the day', () => {
  test('turns at sunset on an open screen when a city is set', async () => {
    const {services} = await renderApp({
      now: '2027-01-12T16:50:00+02:00',
      settings: {cityId: 'jerusalem'},
    });

    services.clock.setNow('2027-01-12T17:00:00+02:00');
    await advanceTimers(CLOCK_POLL_INTERVAL_MS);

    expect(getPortionTitle()).toHaveTextContent('פרקים כט–לד');
  });

  test('is recomputed on return to the foreground', async () => {
    const {services} = await renderApp();

    services.clock.setNow('2027-02-02T10:00:00+02:00');
    await setAppState('active');

    expect(getPortionTitle()).toHaveTextContent('פרק קיט, א–צו');
  });
});

test('a favorite opens from Home', async () => {
  const {user} = await renderApp({favorites: createFavorites([121])});

  await user.press(screen.getByTestId('home.favorite.121'));

  expect(screen.getByTestId('reader.title')).toHaveTextContent('פרק קכא');
});
