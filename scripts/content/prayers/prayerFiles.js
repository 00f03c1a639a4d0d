import fs from 'node:fs';
import path from 'node:path';
import {readContentFile} from '../readContentFile';

const PRAYER_DIRECTORY = path.join(__dirname, '../../../data/content/prayers');

/** Returns the id of each file in data/content/prayers/. */
export function listPrayerIds() {
  return fs
    .readdirSync(PRAYER_DIRECTORY)
    .filter(fileName => fileName.endsWith('.yaml'))
    .map(fileName => path.basename(fileName, '.yaml'))
    .sort();
}

/** Parses the content file at `relativePath`; returns null if it is absent. */
export function readOptionalFile(relativePath) {
  try {
    return readContentFile(relativePath);
  } catch (error) {
    if (error.code === 'ENOENT') {
      return null;
    }
    throw error;
  }
}
