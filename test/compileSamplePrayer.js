import {compilePrayer} from '../scripts/content/prayers/compilePrayer';

const TEN_WORD_VERSE = `${Array(10).fill('שִׁיר').join(' ')}׃`;

/** Psalm 1 has two short verses, and Psalm 2 has twenty of ten words each. */
export const SAMPLE_SCRIPTURE = {
  Ps: [['אָז\nאוֹר׃', 'טוֹב׃'], Array(20).fill(TEN_WORD_VERSE)],
};

/** Compiles `sections` as prayers/sample.yaml, with `passages` by name. */
export function compileSamplePrayer(sections, {passages = {}, ...fields} = {}) {
  const files = {'prayers/sample.yaml': {title: 'תפילה', sections, ...fields}};
  for (const [name, passageSections] of Object.entries(passages)) {
    files[`passages/${name}.yaml`] = {sections: passageSections};
  }
  return compilePrayer('sample', SAMPLE_SCRIPTURE, path => files[path] ?? null);
}
