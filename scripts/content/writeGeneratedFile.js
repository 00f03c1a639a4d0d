import fs from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../data/generated');

/** Writes `value` as JSON to `relativePath` under data/generated/. */
export function writeGeneratedFile(relativePath, value) {
  const filePath = path.join(OUTPUT_DIRECTORY, relativePath);
  fs.mkdirSync(path.dirname(filePath), {recursive: true});
  fs.writeFileSync(filePath, JSON.stringify(value));
}
