import path from 'node:path';
import {renderApp} from '../../test/renderApp';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

async function listModulesLoadedByHome(directory) {
  // During Chanukah, Home also shows a seasonal prayer.
  await renderApp({now: '2026-12-10T10:00:00+02:00'});
  const directoryPath = path.join(PROJECT_DIRECTORY, directory);
  const names = Object.keys(require.cache)
    .filter(modulePath => modulePath.startsWith(directoryPath))
    .map(
      modulePath => path.relative(directoryPath, modulePath).split(path.sep)[0],
    );
  return [...new Set(names)].sort();
}

test('start-up loads no page but Home', async () => {
  expect(await listModulesLoadedByHome('pages')).toEqual(['Home']);
});

test('start-up loads no psalm text, prayer text or search data', async () => {
  expect(await listModulesLoadedByHome('data/generated')).toEqual([
    'chapters.json',
    'prayerCatalog.json',
    'verseCards.json',
  ]);
});
