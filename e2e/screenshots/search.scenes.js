import {tapControls} from '../fixtures';
import {captureScene} from './captureScene';

/** Each of `filters` is a category and a value, such as topic.healing. */
function captureSearch(
  name,
  {mode = 'words', query = '', filters = []},
  ...testIDs
) {
  captureScene(`search-${name}`, {}, async page => {
    await tapControls(page, 'tabs.search', `search.mode.${mode}`);
    await page.getByTestId('search.field').fill(query);
    for (const filter of filters) {
      await tapControls(
        page,
        `search.category.${filter.split('.')[0]}`,
        `search.filter.${filter}`,
        'search.showResultsButton',
      );
    }
    await tapControls(page, ...testIDs);
  });
}

captureSearch('before-typing', {});
captureSearch('results', {query: 'ירושלים', filters: ['book.5']});
captureSearch('approximate', {query: 'אשא עיניי אל השמיים'});
captureSearch('name-mode-offer', {query: 'תיקון חצות'});
captureSearch('not-hebrew', {query: 'David'});
captureSearch('too-short', {query: 'א'});
captureSearch('too-long', {query: 'הללויה '.repeat(15)});
captureSearch('no-match', {query: 'טלפון'});
captureSearch('hidden-by-filters', {
  query: 'שיר חדש',
  filters: ['topic.healing', 'length.short'],
});
captureSearch('filtered-chapters', {filters: ['topic.jerusalem']});
captureSearch('no-favorites', {}, 'search.category.favorites');
captureSearch(
  'topic-sheet',
  {},
  'search.category.topic',
  'search.filter.topic.jerusalem',
);
captureSearch(
  'letter-sheet',
  {},
  'search.category.letter',
  'search.filter.letter.ש',
);
captureSearch('number', {mode: 'number', query: 'כ״ג'});
captureSearch('no-such-chapter', {mode: 'number', query: '151'});
captureSearch('gematria', {mode: 'gematria', query: 'חיים'});
captureSearch('gematria-no-chapter', {mode: 'gematria', query: 'שלום'});
captureSearch('name-verse', {mode: 'nameVerse', query: 'שרה'});
captureSearch('name-verse-other-books', {mode: 'nameVerse', query: 'רחל'});
captureSearch('name-without-verse', {mode: 'nameVerse', query: 'סימא'});
captureSearch('chapter-name', {mode: 'chapterName', query: 'שיר של יום'});
