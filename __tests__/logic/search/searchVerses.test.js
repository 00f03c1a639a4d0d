import {searchVerses} from '../../../logic/search/searchVerses';
import searchCases from '../../../test/cases/search-cases.json';
import extraCases from '../../../test/cases/search-extra-cases.json';

function findReferences(query) {
  return searchVerses(query).map(
    ({chapterNumber, verseNumber}) => `${chapterNumber}:${verseNumber}`,
  );
}

function isInFirstTen({query, expected}) {
  const references = findReferences(query).slice(0, 10);
  return expected.every(reference => references.includes(reference));
}

describe('recall in the first 10 results', () => {
  test('is complete for search-cases.json', () => {
    expect(searchCases.filter(item => !isInFirstTen(item))).toEqual([]);
  });

  test('is at least 97% for search-extra-cases.json', () => {
    const recall = extraCases.filter(isInFirstTen).length / extraCases.length;

    expect(recall).toBeGreaterThanOrEqual(0.97);
  });
});

describe('ranking', () => {
  test('orders exact, modern, prefixed and then inner matches', () => {
    // שׁוֹמֵר, שֹׁמֵר, הַשֹּׁמֵר, שֹׁמְרֶךָ
    const expectedOrder = ['121:4', '34:21', '146:6', '121:3'];

    const order = findReferences('שומר').filter(reference =>
      expectedOrder.includes(reference),
    );

    expect(order).toEqual(expectedOrder);
  });

  test('keeps the order of the book among equal matches', () => {
    expect(findReferences('שיר חדש').join()).toBe(
      '33:3,40:4,96:1,98:1,144:9,149:1',
    );
  });
});

describe('spelling', () => {
  test.each([
    ['יום', 'יָם', '66:6'],
    ['איש', 'אֵשׁ', '97:3'],
    ['חיים', 'חָם', '105:23'],
  ])('%s does not match %s, whose vowels differ', (query, _, reference) => {
    expect(findReferences(query)).not.toContain(reference);
  });

  test.each([
    ['a vav that the query omits', 'שמר ישראל', '121:4'],
    ['a yod for a tsere', 'מן המיצר', '118:5'],
    ['two words typed as one', 'מלכיצדק', '110:4'],
    ['one word typed as two', 'בגיא צל מוות', '23:4'],
    ['a loose spelling with an unfinished end', 'מן המיצר קרא', '118:5'],
  ])('accepts %s', (_, query, reference) => {
    expect(findReferences(query)).toEqual([reference]);
  });

  test.each(["ה'", 'ה׳', 'ד’', 'ה', 'יי', 'השם', 'אדוני', 'יקוק'])(
    'reads %s as the divine name',
    name => {
      expect(searchVerses(`${name} רועי`)).toMatchObject([
        {chapterNumber: 23, verseNumber: 1, isApproximate: false},
      ]);
    },
  );

  test('still finds השם as an ordinary word', () => {
    expect(findReferences('השם גבולך')).toEqual(['147:14']);
  });

  test('does not read a closing quote as an abbreviation', () => {
    expect(findReferences("'מה'")).toEqual(findReferences('מה'));
  });

  test('finds the same verses for both spellings of Jerusalem', () => {
    expect(findReferences('ירושלם')).toEqual(findReferences('ירושלים'));
  });
});

describe('a phrase that no verse has', () => {
  test.each([
    ['in another order', 'יפרח כתמר צדיק', 92],
    ['with one word missing', 'אשא עיניי אל השמיים', 121],
    ['between pasted verse numbers', 'א אשרי תמימי דרך ב', 119],
    ['by its rarest word first', 'ציון אשכחך', 137],
  ])('matches approximately %s', (_, query, chapterNumber) => {
    expect(searchVerses(query)[0]).toMatchObject({
      chapterNumber,
      isApproximate: true,
    });
  });

  test('matches nothing with two words missing', () => {
    expect(searchVerses('אשא עיניי טלפון מקרר')).toEqual([]);
  });
});

describe('limits', () => {
  test.each(['', ' ', 'א', 'אָ!', 'psalm', '23', '🙏', '(.*)[', '\\', 'oi'])(
    'finds nothing for "%s"',
    query => {
      expect(searchVerses(query)).toEqual([]);
    },
  );

  test('accepts 100 characters', () => {
    expect(findReferences('אבשלום'.padEnd(100, '.'))).toEqual(['3:1']);
  });

  test('finds nothing for 101 characters', () => {
    expect(findReferences('אבשלום'.padEnd(101, '.'))).toEqual([]);
  });
});
