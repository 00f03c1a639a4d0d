import fc from 'fast-check';
import {CHAPTERS} from '../../../logic/psalms/chapters';
import {
  estimateWidthInEms,
  shortenToWidth,
} from '../../../logic/text/textWidth';

function assertForPreviews(checkPreview) {
  const texts = fc.constantFrom(
    ...CHAPTERS.map(chapter => chapter.openingWords),
  );
  fc.assert(fc.property(texts, fc.integer({min: 8, max: 30}), checkPreview), {
    seed: 1,
    numRuns: 500,
  });
}

test('a shortened preview holds only whole words', () => {
  const splitWords = text => text.replace(/[׃…]/g, '').split(' ');

  assertForPreviews((text, maxWidth) => {
    const words = splitWords(shortenToWidth(text, maxWidth));

    expect(words).toEqual(splitWords(text).slice(0, words.length));
  });
});

test('a shortened preview fits its width', () => {
  assertForPreviews((text, maxWidth) => {
    expect(
      estimateWidthInEms(shortenToWidth(text, maxWidth)),
    ).toBeLessThanOrEqual(maxWidth);
  });
});
