import fs from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import {SaxesParser} from 'saxes';

export function readText(filePath) {
  return fs.readFileSync(filePath, 'utf8');
}

export function readJson(filePath) {
  return JSON.parse(readText(filePath));
}

/** Returns the path of every file below `directory` that ends with `suffix`. */
export function listFiles(directory, suffix = '') {
  return fs
    .readdirSync(directory, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile() && entry.name.endsWith(suffix))
    .map(entry => path.join(entry.parentPath, entry.name));
}

/**
 * Returns every element of an XML file as `{name, attributes, text, parent}`,
 * in document order. Throws if the file is not well-formed.
 */
export function readXmlElements(filePath) {
  const parser = new SaxesParser({fileName: filePath});
  const elements = [];
  let openElement = {text: ''};
  parser.on('opentag', ({name, attributes}) => {
    openElement = {name, attributes, text: '', parent: openElement};
    elements.push(openElement);
  });
  parser.on('text', text => {
    openElement.text += text.trim();
  });
  parser.on('closetag', () => {
    openElement = openElement.parent;
  });
  parser.write(readText(filePath)).close();
  return elements;
}

export function readPlist(filePath) {
  // The plist parser accepts malformed XML, which Xcode rejects.
  readXmlElements(filePath);
  return plist.parse(readText(filePath));
}
