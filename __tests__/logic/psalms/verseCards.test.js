import {getVerseCard} from '../../../logic/psalms/verseCards';
import {getVerses} from '../../../logic/psalms/verses';

const FIRST_DAY_NUMBER = 740000;

function getCards(dayCount) {
  return Array.from({length: dayCount}, (_, index) =>
    getVerseCard(FIRST_DAY_NUMBER + index),
  );
}

test('repeats no verse within 100 days', () => {
  const texts = getCards(100).map(card => card.text);

  expect(new Set(texts).size).toBe(100);
});

test('takes its verses from Psalms and Song of Songs', () => {
  const bookIds = getCards(365).map(card => card.bookId);

  expect(new Set(bookIds)).toEqual(new Set(['Ps', 'Song']));
});

test('has no card longer than 12 words', () => {
  const longCards = getCards(365).filter(
    card => card.text.split(/[ ־]/).length > 12,
  );

  expect(longCards).toEqual([]);
});

test('shows the text of the verse that it cites', () => {
  const card = getCards(365).find(({bookId}) => bookId === 'Ps');

  expect(card.text).toBe(
    getVerses(card.chapterNumber)[card.verseNumber - 1].text,
  );
});
