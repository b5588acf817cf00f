import fs from 'node:fs';
import path from 'node:path';
import { MAX_SUBJECT_KEYWORD_COUNT } from '../../../src/database/schema/retrieval';
import { toIndexText } from '../../../src/search/tokenization';
import { groupBy } from '../../../src/utils/collections';
import { CONTENT_DIRECTORY } from '../../lib/paths';
import { readContentYaml } from '../contentFiles';
import { describeCitation } from './citationKeywords';
import { splitPhraseList } from './readLexicon';

// A schedule's own text is often only a cross-reference, such as "[s. 38]", or a short note.
const MAX_CONTAINER_TEXT_LENGTH = 60;

function isContainer(provisionId, clauses) {
  return (
    clauses.some((clause) => clause.provisionId?.startsWith(`${provisionId}_`)) &&
    !clauses.some((clause) => clause.provisionId === provisionId && clause.text.length > MAX_CONTAINER_TEXT_LENGTH)
  );
}

function readDocumentSubjects([documentId, versions]) {
  const filePath = path.join(CONTENT_DIRECTORY, 'subject-index', `${documentId}.yaml`);
  if (!fs.existsSync(filePath)) return [];
  const clauses = versions.flatMap((version) => version.passages).filter((passage) => passage.kind === 'clause');
  const { chapter, provisions } = readContentYaml(filePath);
  return [[null, chapter], ...Object.entries(provisions)].map(([provisionId, { en, zh }]) => {
    const keywords = [...splitPhraseList(en), ...splitPhraseList(zh)];
    const citation = describeCitation({ documentId, provisionId });
    if (citation) keywords.push(citation.keyword);
    if (keywords.length > MAX_SUBJECT_KEYWORD_COUNT) {
      throw new Error(
        `Subject "${provisionId}" of "${documentId}" has ${keywords.length} keywords: expected at most ${MAX_SUBJECT_KEYWORD_COUNT}`,
      );
    }
    return { documentId, provisionId, citation, keywords, isContainer: isContainer(provisionId, clauses), keywordCount: keywords.length };
  });
}

/** Returns the rows of `subjects` and the search text of their keywords, for the chapters in the pack. */
export function buildSubjects(legislation) {
  const documents = [...groupBy(legislation, (version) => version.documentId)];
  const subjects = documents.flatMap(readDocumentSubjects).map((subject, id) => ({ ...subject, id }));
  const indexTexts = subjects.flatMap(({ id, keywords }) =>
    keywords.map((keyword, index) => ({ indexId: id * MAX_SUBJECT_KEYWORD_COUNT + index, keyword: toIndexText(keyword) })),
  );
  return { subjects, indexTexts };
}
