import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';
import {selectFavoriteChapterNumbers} from '../../data/store/favoritesSlice';
import {getVerses} from '../../logic/psalms/verses';
import {createFavorites} from '../../test/createStoredItems';
import {TODAY} from '../../test/days';
import {advanceTimers, pressControls, renderApp} from '../../test/renderApp';

const DAY_25 = {plan: 'monthly', dayNumber: TODAY + 21};
const DAY_26 = {plan: 'monthly', dayNumber: TODAY + 22};

const getTitle = () => screen.getByTestId('reader.title');

function openChapter(chapterNumber, options) {
  return renderApp({route: 'Reader', params: {chapterNumber}, ...options});
}

describe('a chapter', () => {
  test('shows its group tags', async () => {
    await openChapter(16);

    expect(screen.getByText('התיקון הכללי')).toBeOnTheScreen();
  });

  test('hides its subtitle when the display sheet turns subtitles off', async () => {
    await openChapter(23);
    const subtitle = screen.getByTestId('reader.subtitle');

    await pressControls('reader.displayButton', 'displaySheet.showSubtitles');

    expect(subtitle).not.toBeOnTheScreen();
  });

  test('is set in poetic lines when centered', async () => {
    await openChapter(23, {settings: {align: 'center'}});

    const text = screen.getByText(getVerses(23)[0].lines.join('\n'), {
      normalizer: value => value,
    });

    expect(text).toHaveStyle({textAlign: 'center'});
  });

  test('loses its star on a second tap', async () => {
    const {store} = await openChapter(23, {
      favorites: createFavorites([23, 121]),
    });

    await pressControls('reader.favoriteButton');

    expect(selectFavoriteChapterNumbers(store.getState())).toEqual([121]);
  });
});

describe('paging', () => {
  test.each([
    ['reader.nextButton', 'פרק כד'],
    ['reader.previousButton', 'פרק כב'],
  ])('%s opens %s', async (testID, title) => {
    await openChapter(23);

    await pressControls(testID);

    expect(getTitle()).toHaveTextContent(title);
  });

  test('stops before chapter 1', async () => {
    await openChapter(1);

    expect(screen.getByTestId('reader.previousButton')).toBeDisabled();
  });

  test('day 26 starts at 119:97', async () => {
    await renderApp({route: 'Reader', params: DAY_26});

    expect(screen.getAllByTestId(/^reader\.verse\./)[0]).toHaveProp(
      'testID',
      'reader.verse.97',
    );
  });

  test.each([
    [DAY_25, 'המשך לפרק קיט, פסוק צז'],
    [DAY_26, 'המשך לפרק קכ'],
  ])(
    'a completed portion offers what follows it: %j',
    async (params, label) => {
      await renderApp({route: 'Reader', params});

      await pressControls('reader.nextButton');

      expect(screen.getByTestId('reader.continueButton')).toHaveAccessibleName(
        label,
      );
    },
  );

  test('the offer opens the next chapter', async () => {
    await renderApp({route: 'Reader', params: DAY_26});

    await pressControls('reader.nextButton', 'reader.continueButton');

    expect(getTitle()).toHaveTextContent('פרק קכ');
  });

  test('favorites open as one reading', async () => {
    await renderApp({
      route: 'Favorites',
      favorites: createFavorites([121, 23]),
    });

    await pressControls('favorites.readAllButton', 'reader.nextButton');

    expect(getTitle()).toHaveTextContent('פרק קכא');
  });
});

describe('chapter 67', () => {
  test('opens as a menorah', async () => {
    await openChapter(67);

    expect(screen.getByTestId('reader.menorah')).toBeOnTheScreen();
  });

  test('switches to plain verses', async () => {
    await openChapter(67);

    await pressControls('reader.layout.verses');

    expect(screen.getAllByTestId(/^reader\.verse\./)).toHaveLength(8);
  });
});

describe('full screen', () => {
  test('keeps the screen awake', async () => {
    const {services} = await openChapter(23);

    await pressControls('reader.fullScreenButton');

    expect(services.keepAwake.isActive()).toBe(true);
  });

  test('lets the screen sleep once it is left', async () => {
    const {services} = await openChapter(23, {settings: {fullScreen: true}});

    await pressControls('reader.exitFullScreenButton');

    expect(services.keepAwake.isActive()).toBe(false);
  });
});

if (Platform.OS === 'android') {
  test.each([
    ['leaves full screen', 'reader.fullScreenButton'],
    ['closes a sheet', 'reader.displayButton'],
  ])('the back button %s before it leaves the page', async (_, testID) => {
    await openChapter(23);
    await pressControls(testID);

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await advanceTimers();

    expect(screen.getByTestId('reader.fullScreenButton')).toBeOnTheScreen();
  });
}

describe('auto-scroll', () => {
  async function startAutoScroll() {
    const app = await openChapter(23);
    await pressControls('reader.autoScrollButton');
    return app;
  }

  test('keeps the screen awake while it runs', async () => {
    const {services} = await startAutoScroll();

    expect(services.keepAwake.isActive()).toBe(true);
  });

  test('lets the screen sleep once a touch pauses it', async () => {
    const {services} = await startAutoScroll();

    fireEvent(screen.getByTestId('reader.viewport'), 'touchStart');

    expect(services.keepAwake.isActive()).toBe(false);
  });

  test('keeps its speed across a restart', async () => {
    const {restart} = await startAutoScroll();
    await pressControls('reader.autoScrollSpeed.increaseButton');

    const {store} = await restart();

    expect(store.getState().settings.autoScrollSpeed).toBe(5);
  });
});
