import {createFavorites} from '../../test/createStoredItems';
import {TODAY} from '../../test/days';
import {tapControls} from '../fixtures';
import {captureScene} from './captureScene';

const favorites = createFavorites([23, 27, 67, 91, 121]);

function createRecord(dayNumber, firstChapter, readCount) {
  const readChapterNumbers = Array.from(
    {length: readCount},
    (_, index) => firstChapter + index,
  );
  return {plan: 'monthly', dayNumber, readChapterNumbers};
}

function captureAfterTaps(name, appOptions, ...testIDs) {
  captureScene(name, appOptions, page => tapControls(page, ...testIDs));
}

const regularReader = {
  favorites,
  progress: {
    portionRecords: [
      createRecord(TODAY - 2, 10, 8),
      createRecord(TODAY, 23, 6),
    ],
    otherReading: {source: {}, position: {chapterNumber: 78, verseNumber: 40}},
  },
};

captureScene('home-first-launch', {});
captureScene('home-in-progress', {
  now: '2026-12-10T10:00:00+02:00',
  favorites,
  progress: {portionRecords: [createRecord(TODAY - 33, 145, 2)]},
});
captureScene('home-verse-completed', {
  ...regularReader,
  settings: {homeCard: 'verse'},
});
captureScene('home-interrupted', {
  progress: {
    portionRecords: [
      {
        ...createRecord(TODAY - 1, 18, 1),
        position: {chapterNumber: 19, verseNumber: 8},
      },
    ],
  },
});
captureAfterTaps('home-theme-sheet', {}, 'home.themeButton');

captureAfterTaps('index-monthly', regularReader, 'home.psalmsButton');
for (const division of ['weekly', 'books', 'continuous']) {
  captureAfterTaps(
    `index-${division}`,
    {},
    'home.psalmsButton',
    `psalmsIndex.division.${division}`,
  );
}
captureAfterTaps('favorites-list', {favorites}, 'home.favoritesButton');
captureAfterTaps('favorites-empty', {}, 'home.favoritesButton');

captureAfterTaps('reader-right', {favorites}, 'home.readButton');
captureAfterTaps(
  'reader-centered',
  {settings: {align: 'center'}},
  'home.readButton',
);
captureAfterTaps(
  'reader-display-sheet',
  {},
  'home.readButton',
  'reader.displayButton',
);
captureAfterTaps(
  'reader-full-screen',
  {},
  'home.readButton',
  'reader.fullScreenButton',
);
captureAfterTaps(
  'reader-auto-scroll',
  {},
  'home.readButton',
  'reader.autoScrollButton',
);
captureAfterTaps('reader-menorah', {favorites}, 'home.favorite.67');
captureAfterTaps(
  'reader-menorah-zoomed',
  {favorites},
  'home.favorite.67',
  'reader.menorahZoom.increaseButton',
);
captureAfterTaps(
  'reader-completed',
  {now: '2027-02-02T10:00:00+02:00'},
  'home.readButton',
  'reader.bottomButton',
  'reader.endOfChapterButton',
);
captureAfterTaps(
  'reader-skipped-chapters',
  {now: '2027-02-02T10:00:00+02:00'},
  'home.readButton',
  'reader.nextButton',
);
captureAfterTaps('settings-top', {}, 'tabs.settings');
