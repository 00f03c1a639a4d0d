import {listReleases} from '../../../logic/updates/releaseNotes';
import {version} from '../../../package.json';

test("bundles notes for the package's version", () => {
  expect(listReleases(null)[0].version).toBe(version);
});

test('lists a newer release first, one note a line', () => {
  const release = {status: 'newer', version: '99.0', notes: '• א\r\n\r\n- ב'};

  expect(listReleases(release)).toEqual([
    {version: '99.0', notes: ['א', 'ב']},
    ...listReleases(null),
  ]);
});

test("prefers the reply's notes for the installed version", () => {
  const releases = listReleases({status: 'current', version, notes: 'א'});

  expect(releases.filter(release => release.version === version)).toEqual([
    {version, notes: ['א']},
  ]);
});

test('keeps the bundled notes when the reply has none', () => {
  expect(listReleases({status: 'current', version, notes: ''})).toEqual(
    listReleases(null),
  );
});
