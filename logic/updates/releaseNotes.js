import {compareVersions} from 'compare-versions';
import BUNDLED_RELEASES from '../../data/content/releaseNotes.json';

const LIST_MARKER = /^[-*•]\s+/;

/**
 * Returns `[{version, notes}]`, newest first: the bundled releases, with the
 * `release` of a successful update check if there is one.
 */
export function listReleases(release) {
  if (!release || (release.status === 'current' && release.notes === '')) {
    return BUNDLED_RELEASES;
  }
  const notes = release.notes
    .split('\n')
    .map(line => line.trim().replace(LIST_MARKER, ''))
    .filter(Boolean);
  const otherReleases = BUNDLED_RELEASES.filter(
    ({version}) => compareVersions(version, release.version) !== 0,
  );
  return [{version: release.version, notes}, ...otherReleases].sort((a, b) =>
    compareVersions(b.version, a.version),
  );
}
