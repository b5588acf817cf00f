import fs from 'node:fs';
import path from 'node:path';
import { MAX_SUBJECT_KEYWORD_COUNT } from '../../../src/database/schema/retrieval';
import { toIndexText } from '../../../src/search/tokenization';
import { groupBy } from '../../../src/utils/collections';
import { CONTENT_DIRECTORY } from '../../lib/paths';
import { readContentYaml } from '../contentFiles';
import { splitPhraseList } from './readLexicon';

function readDocumentSubjects(documentId) {
  const filePath = path.join(CONTENT_DIRECTORY, 'subject-index', `${documentId}.yaml`);
  if (!fs.existsSync(filePath)) return [];
  const { chapter, provisions } = readContentYaml(filePath);
  return [[null, chapter], ...Object.entries(provisions)].map(([provisionId, { en, zh }]) => {
    const keywords = [...splitPhraseList(en), ...splitPhraseList(zh)];
    if (keywords.length > MAX_SUBJECT_KEYWORD_COUNT) {
      throw new Error(
        `Subject "${provisionId}" of "${documentId}" has ${keywords.length} keywords: expected at most ${MAX_SUBJECT_KEYWORD_COUNT}`,
      );
    }
    return { documentId, provisionId, keywords, keywordCount: keywords.length };
  });
}

/** Returns the rows of `subjects` and the search text of their keywords, for the chapters in the pack. */
export function buildSubjects(legislation) {
  const documentIds = [...groupBy(legislation, (version) => version.documentId).keys()];
  const subjects = documentIds.flatMap(readDocumentSubjects).map((subject, id) => ({ ...subject, id }));
  const indexTexts = subjects.flatMap(({ id, keywords }) =>
    keywords.map((keyword, index) => ({ indexId: id * MAX_SUBJECT_KEYWORD_COUNT + index, keyword: toIndexText(keyword) })),
  );
  return { subjects, indexTexts };
}
