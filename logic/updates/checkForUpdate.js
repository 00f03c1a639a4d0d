import {compare} from 'compare-versions';
import * as v from 'valibot';

const TIMEOUT_MS = 8000;

const replySchema = v.object({
  latest: v.pipe(v.string(), v.trim(), v.regex(/^\d+(\.\d+){0,3}$/)),
  notes: v.pipe(v.nullish(v.string(), ''), v.trim()),
});

/**
 * Resolves to `{status: 'current' | 'newer', version, notes}`, or to
 * `{status: 'offline'}` for any failure, a malformed reply included.
 */
export async function checkForUpdate({network, url, installedVersion}) {
  try {
    if (!(await network.isConnected())) {
      return {status: 'offline'};
    }
    const reply = await network.fetchJson(url, TIMEOUT_MS);
    const {latest, notes} = v.parse(replySchema, reply);
    const isNewer = compare(latest, installedVersion, '>');
    return {status: isNewer ? 'newer' : 'current', version: latest, notes};
  } catch {
    return {status: 'offline'};
  }
}
