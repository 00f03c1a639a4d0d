import {SaxesParser} from 'saxes';

// Whitespace in the XML is indentation, so only these elements break a line
// or separate words.
const SEPARATOR_BY_ELEMENT = {l: '\n', lb: ' ', cell: ' ', p: ' '};
const SKIPPED_ELEMENTS = ['note', 'title'];

function isSkippedElement({name, attributes}) {
  return SKIPPED_ELEMENTS.includes(name) || attributes.type === 'x-ketiv';
}

/**
 * Returns the verses of the OSIS document `xml` as `{osisId, text}`, with
 * poetic lines separated by `\n`, and without notes or ketiv spellings.
 *
 * A verse runs from its `sID` milestone to its `eID` milestone. The repeated
 * verses after Isaiah and Ecclesiastes have no `eID` and are not returned.
 */
export function parseOsis(xml) {
  const parser = new SaxesParser();
  const verses = [];
  let text = '';
  let unreadDepth = 0;

  parser.on('opentag', tag => {
    if (isSkippedElement(tag)) {
      unreadDepth += 1;
    } else if (tag.name === 'verse' && tag.attributes.sID) {
      text = '';
    } else if (tag.name === 'verse' && tag.attributes.eID) {
      verses.push({osisId: tag.attributes.eID, text});
    }
  });
  parser.on('closetag', tag => {
    if (isSkippedElement(tag)) {
      unreadDepth -= 1;
    }
    text += SEPARATOR_BY_ELEMENT[tag.name] ?? '';
  });
  parser.on('text', content => {
    if (unreadDepth === 0) {
      text += content.replace(/\s+/g, ' ');
    }
  });

  parser.write(xml).close();
  return verses;
}
