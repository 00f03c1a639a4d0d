import {createSearchIndex} from '../../../logic/search/searchIndex';
import {writeGeneratedFile} from '../writeGeneratedFile';
import {createNameVerses} from './createNameVerses';
import {listVerses} from './listVerses';

/** Writes the search index of Psalms and the verses for names. */
export function buildSearchData(scripture) {
  const verses = listVerses(scripture, 'Ps');
  writeGeneratedFile('verseSearchIndex.json', {
    ...createSearchIndex(verses.map(verse => verse.text)),
    chapterNumbers: verses.map(verse => verse.chapterNumber),
    verseNumbers: verses.map(verse => verse.verseNumber),
  });
  writeGeneratedFile('nameVerses.json', createNameVerses(scripture));
}
