import fs from 'node:fs';
import path from 'node:path';
import {parse} from 'yaml';

const CONTENT_DIRECTORY = path.join(__dirname, '../../data/content');

/** Parses the YAML file at `relativePath` under data/content/. */
export function readContentFile(relativePath) {
  const filePath = path.join(CONTENT_DIRECTORY, relativePath);
  return parse(fs.readFileSync(filePath, 'utf8'));
}
