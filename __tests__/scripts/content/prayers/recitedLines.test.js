import {getRecitedLines} from '../../../../scripts/content/prayers/recitedLines';
import {
  SAMPLE_SCRIPTURE,
  compileSamplePrayer,
} from '../../../../test/compileSamplePrayer';

function getSampleLines(sections) {
  return getRecitedLines(
    compileSamplePrayer(sections),
    'mizrach',
    SAMPLE_SCRIPTURE,
  );
}

test('gives the text of every condition, without headings or instructions', () => {
  const lines = getSampleLines([
    {id: 'heading', heading: 'כותרת'},
    {id: 'instruction', instruction: 'בלחש'},
    {id: 'weekday', unless: ['shabbat'], text: 'אָמֵן'},
    {id: 'shabbat', when: ['shabbat'], text: 'רְצֵה\nנָא'},
  ]);

  expect(lines).toEqual(['אָמֵן', 'רְצֵה נָא']);
});

test('gives each gender form its own line', () => {
  const lines = getSampleLines([{id: 'thanks', text: '{מוֹדֶה|מוֹדָה} אֲנִי'}]);

  expect(lines).toEqual(['מוֹדֶה אֲנִי', 'מוֹדָה אֲנִי']);
});

test('gives the psalms of a chapter list', () => {
  expect(getSampleLines([{id: 'psalms', chapters: [1]}])).toEqual([
    'אָז אוֹר׃ טוֹב׃',
  ]);
});
