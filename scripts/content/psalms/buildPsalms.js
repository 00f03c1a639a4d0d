import {readContentFile} from '../readContentFile';
import {resolveReference} from '../scripture/resolveReference';
import {writeGeneratedFile} from '../writeGeneratedFile';
import {createChapters} from './createChapters';

/**
 * Writes the Psalms text, the chapter metadata and the verse cards. They are
 * separate files so that Home starts without loading the text.
 */
export function buildPsalms(scripture) {
  const labels = readContentFile('chapters.yaml');
  const chapters = createChapters(scripture, labels);
  const verseCards = readContentFile('verseCards.yaml').flatMap(reference =>
    resolveReference(scripture, reference),
  );

  writeGeneratedFile('psalms.json', scripture.Ps);
  writeGeneratedFile('chapters.json', {
    topicIds: Object.keys(labels.topics),
    groupIds: Object.keys(labels.groups),
    chapters,
  });
  writeGeneratedFile('verseCards.json', verseCards);
}
