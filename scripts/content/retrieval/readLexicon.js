import path from 'node:path';
import { CONTENT_DIRECTORY, listFilePaths } from '../../lib/paths';
import { readContentYaml } from '../contentFiles';

export const splitPhraseList = (text = '') => text.split(';').map((phrase) => phrase.trim()).filter(Boolean);

/** Parses "a; b > c; d": a and b are synonyms, and each is also searched as c and d, but not the reverse. */
export function parseWordGroup(line) {
  const [synonyms, broaderPhrases] = line.split('>');
  return { synonyms: splitPhraseList(synonyms), broaderPhrases: splitPhraseList(broaderPhrases) };
}

export function readLexicon() {
  const groupLines = listFilePaths(path.join(CONTENT_DIRECTORY, 'lexicon')).flatMap(readContentYaml);
  return {
    wordGroups: groupLines.map(parseWordGroup),
    questionWords: readContentYaml('question-words.yaml').flatMap(splitPhraseList),
  };
}
