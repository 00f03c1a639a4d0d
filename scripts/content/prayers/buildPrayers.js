import fs from 'node:fs';
import path from 'node:path';
import {writeGeneratedFile} from '../writeGeneratedFile';
import {createCatalogEntry} from './catalogEntry';
import {compilePrayer} from './compilePrayer';
import {listPrayerIds} from './prayerFiles';

const LOADERS_PATH = path.join(
  __dirname,
  '../../../data/generated/prayerLoaders.js',
);

// Metro bundles only literal paths, so each prayer needs its own require call.
function writePrayerLoaders(prayerIds) {
  const lines = prayerIds.map(
    prayerId => `  ${prayerId}: () => require('./prayers/${prayerId}.json'),\n`,
  );
  fs.writeFileSync(LOADERS_PATH, `export default {\n${lines.join('')}};\n`);
}

/** Writes each prayer's text, their loaders, and the catalog of all prayers. */
export function buildPrayers(scripture) {
  const prayerIds = listPrayerIds();
  const catalog = {};
  for (const prayerId of prayerIds) {
    const prayer = compilePrayer(prayerId, scripture);
    writeGeneratedFile(`prayers/${prayerId}.json`, prayer);
    catalog[prayerId] = createCatalogEntry(prayer);
  }
  writeGeneratedFile('prayerCatalog.json', catalog);
  writePrayerLoaders(prayerIds);
}
