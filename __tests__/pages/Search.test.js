import {fireEvent, screen, within} from '@testing-library/react-native';
import {removeMarks} from '../../logic/hebrew/normalization';
import {CHAPTERS} from '../../logic/psalms/chapters';
import {getVerses} from '../../logic/psalms/verses';
import * as searchLogic from '../../logic/search/runSearch';
import {createFavorites} from '../../test/createStoredItems';
import {advanceTimers, pressControls, renderApp} from '../../test/renderApp';

const getSummary = () => screen.getByTestId('search.summary');
const getEmptyState = () => screen.getByTestId('search.empty');
const queryResults = () => screen.queryAllByTestId(/^search\.result\./);

async function renderSearch({mode, query, ...appOptions} = {}) {
  const app = await renderApp({route: 'Search', ...appOptions});
  if (mode) {
    await pressControls(`search.mode.${mode}`);
  }
  if (query) {
    fireEvent.changeText(screen.getByTestId('search.field'), query);
    await advanceTimers();
  }
  return app;
}

function selectFilter(categoryId, value) {
  return pressControls(
    `search.category.${categoryId}`,
    `search.filter.${categoryId}.${value}`,
    'search.showResultsButton',
  );
}

describe('words', () => {
  test.each([
    ['אשא עיניי', 'פרק קכא, פסוק א'],
    ['אשרי האיש', 'פרק א, פסוק א'],
  ])('%s lists %s first', async (query, title) => {
    await renderSearch({query});

    expect(within(queryResults()[0]).getByText(title)).toBeOnTheScreen();
  });

  test('highlights the match in the pointed text', async () => {
    await renderSearch({query: 'אשא עיניי'});

    expect(screen.getByTestId('search.highlight')).toHaveTextContent(
      'אֶשָּׂא עֵינַי'.normalize(),
    );
  });

  test('a result opens the Reader with its verse marked', async () => {
    await renderSearch({query: 'נר לרגלי'});

    await pressControls('search.result.119.105');

    expect(screen.getByTestId('reader.verse.105')).toBeSelected();
  });

  test('says when the results are approximate', async () => {
    await renderSearch({query: 'אשא עיניי אל השמיים'});

    expect(screen.getByTestId('search.notice')).toHaveTextContent(/מדויקת/);
  });

  test('one letter asks for more', async () => {
    await renderSearch({query: 'א'});

    expect(getEmptyState()).toHaveTextContent(/המשיכו להקליד/);
  });

  test('a chapter reference leads to its chapter', async () => {
    await renderSearch({query: 'תהילים 121'});

    await pressControls('search.result.121');

    expect(screen.getByTestId('reader.title')).toHaveTextContent('פרק קכא');
  });

  test('a query past the limit is refused and stays in the field', async () => {
    const query = 'א'.repeat(101);

    await renderSearch({query});

    expect(screen.getByTestId('search.field.error')).toHaveTextContent(/100/);
    expect(screen.getByTestId('search.field')).toHaveDisplayValue(query);
  });

  test('2,000 hits mount at most 30 rows', async () => {
    // No real query has that many hits.
    const results = CHAPTERS.flatMap(({number}) =>
      getVerses(number).map(verse => ({...verse, chapterNumber: number})),
    ).slice(0, 2000);
    const runSearch = jest
      .spyOn(searchLogic, 'runSearch')
      .mockReturnValue({status: 'searched', results});

    await renderSearch();
    runSearch.mockRestore();

    expect(getSummary()).toHaveTextContent(/^2000 פסוקים/);
    expect(queryResults().length).toBeGreaterThan(0);
    expect(queryResults().length).toBeLessThanOrEqual(30);
  });
});

describe('other modes', () => {
  test('gematria offers chapter 3 for אב', async () => {
    const {user} = await renderSearch({mode: 'gematria'});

    await user.type(screen.getByTestId('search.field'), 'אב');
    await pressControls('search.result.3');

    expect(screen.getByTestId('reader.title')).toHaveTextContent('פרק ג');
  });

  test.each([
    ['words', 'טלפון', /לא נמצאו פסוקים/],
    ['words', 'פרק 151', /אין פרק כזה/],
    ['words', 'David', /הקלידו בעברית/],
    ['number', '151', /אין פרק כזה/],
    ['gematria', 'שלום', /אין פרק כזה.*376/],
    ['nameVerse', 'סימא', /לא נמצא פסוק לשם הזה/],
    ['chapterName', 'טלפון', /לא נמצאו פרקים/],
  ])('%s explains that %s has no result', async (mode, query, expectedText) => {
    await renderSearch({mode, query});

    expect(getEmptyState()).toHaveTextContent(expectedText);
  });

  test.each([
    ['gematria', '23', 23],
    ['words', 'תיקון הכללי', 16],
    ['words', 'תיקון חצות', 20],
  ])('%s offers the mode that finds %s', async (mode, query, chapterNumber) => {
    await renderSearch({mode, query});

    await pressControls('search.switchModeButton');

    expect(
      screen.getByTestId(`search.result.${chapterNumber}`),
    ).toBeOnTheScreen();
  });

  test('a name verse from another book shows its book', async () => {
    await renderSearch({mode: 'nameVerse', query: 'רחל'});

    expect(screen.getByText('דברים, פרק לב, פסוק לט')).toBeOnTheScreen();
  });

  test('a name verse highlights its first and last letters', async () => {
    await renderSearch({mode: 'nameVerse', query: 'שרה'});

    const spans = within(queryResults()[0]).getAllByTestId('search.highlight');

    expect(spans.map(span => removeMarks(span.props.children))).toEqual([
      ...'שה',
    ]);
  });
});

describe('filters', () => {
  test('Clear restores the full list', async () => {
    const {user} = await renderSearch();
    await selectFilter('topic', 'healing');
    await selectFilter('length', 'short');
    expect(screen.queryByTestId('search.chapter.1')).toBeNull();

    await user.press(screen.getByTestId('search.clearFiltersButton'));

    expect(getSummary()).toHaveTextContent('150 פרקים');
  });

  test('apply to search results', async () => {
    await renderSearch({query: 'שיר חדש'});

    await selectFilter('book', 5);

    expect(getSummary()).toHaveTextContent('2 פסוקים ב־2 פרקים');
  });

  test('the empty state clears the filters that hide every result', async () => {
    await renderSearch({query: 'שיר חדש'});
    await selectFilter('book', 2);

    await pressControls('search.empty.clearFiltersButton');

    expect(queryResults()).toHaveLength(6);
  });

  test('a press on an active chip removes only its filter', async () => {
    await renderSearch({favorites: createFavorites([23, 150])});
    await pressControls('search.category.favorites', 'search.category.praise');

    await pressControls('search.activeFilter.praise.praise');

    expect(getSummary()).toHaveTextContent('2 פרקים');
  });

  test('a letter that opens no chapter is disabled', async () => {
    await renderSearch();

    await pressControls('search.category.letter');

    expect(screen.getByLabelText('אות ג')).toBeDisabled();
  });

  test('favorites explains how to add the first one', async () => {
    await renderSearch();

    await pressControls('search.category.favorites');

    expect(getEmptyState()).toHaveTextContent(/סמנו פרק בכוכב/);
  });

  test('the listed chapters open as one reading', async () => {
    await renderSearch();
    await pressControls('search.category.praise');

    await pressControls('search.readAllButton', 'reader.nextButton');

    expect(screen.getByTestId('reader.title')).toHaveTextContent('פרק קיא');
  });
});
