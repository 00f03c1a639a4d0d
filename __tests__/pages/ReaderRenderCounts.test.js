import {act} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import VerseRow from '../../components/reading/VerseRow';
import {advanceTimers, renderApp} from '../../test/renderApp';
import {scrollToRow} from '../../test/scrollList';

// Wraps the real component, so that tests can count its renders.
jest.mock('../../components/reading/VerseRow', () =>
  jest.fn(jest.requireActual('../../components/reading/VerseRow').default),
);

const getRenderedVerseNumbers = () =>
  VerseRow.mock.calls.map(([{verse}]) => verse.verseNumber);

function openLongestChapter() {
  return renderApp({route: 'Reader', params: {chapterNumber: 119}});
}

describe('the cost of chapter 119', () => {
  beforeEach(() => VerseRow.mockClear());

  test.each([1, 150])(
    'opening at verse %i renders at most 30 verses',
    async verseNumber => {
      await renderApp({
        route: 'Reader',
        params: {chapterNumber: 119, verseNumber},
      });

      expect(new Set(getRenderedVerseNumbers()).size).toBeLessThanOrEqual(30);
    },
  );

  test('scrolling through renders each verse once', async () => {
    await openLongestChapter();

    await scrollToRow('reader.list', 170);

    expect(getRenderedVerseNumbers()).toHaveLength(176);
  });

  test('scrolling writes to storage at most once a second', async () => {
    const {services} = await openLongestChapter();
    const writeTimes = [];
    services.storage.setItem.mockImplementation(async () =>
      writeTimes.push(Date.now()),
    );

    await scrollToRow('reader.list', 170);

    const intervals = writeTimes
      .slice(1)
      .map((time, index) => time - writeTimes[index]);
    expect(intervals).not.toHaveLength(0);
    expect(Math.min(...intervals)).toBeGreaterThanOrEqual(1000);
  });

  test.each([
    ['reading.pinch', [{scale: 1.3}, {scale: 1.8}, {scale: 1}]],
    [
      'reading.swipe',
      [{translationX: 40}, {translationX: 120}, {translationX: 10}],
    ],
  ])(
    '%s renders no verse until it commits a change',
    async (gestureTestId, events) => {
      await openLongestChapter();
      VerseRow.mockClear();

      act(() => fireGestureHandler(getByGestureTestId(gestureTestId), events));
      await advanceTimers();

      expect(getRenderedVerseNumbers()).toEqual([]);
    },
  );
});
