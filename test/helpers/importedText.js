import { insertRows } from '../../src/database/insertRows';
import { createIndexTexts, insertVersion } from '../../src/database/versionWriter';
import { packBlocks } from '../../src/utils/passageBlocks';

/** Stores an imported version without a PDF. Each clause is `[clauseRef, heading, text]`, on its own page. */
export function storeImportedText(
  database,
  { documentId, versionId = documentId, language = 'en', issued = '2026-01-05', clauses },
) {
  const passages = clauses.map(([clauseRef, heading, text], index) => {
    const draft = {
      kind: 'clause',
      page: index + 1,
      provisionId: clauseRef?.split('(')[0],
      clauseRef,
      heading,
      ...packBlocks([{ type: 'paragraph', text }]),
    };
    return { ...draft, indexTexts: createIndexTexts(draft) };
  });
  const document = {
    id: documentId,
    title: { en: documentId },
    institution: 'Harbour Works',
    docType: 'other',
    origin: 'imported',
  };
  const version = {
    id: versionId,
    documentId,
    versionLabel: versionId,
    language,
    issued,
    contentHash: versionId,
    pageCount: passages.length,
  };
  return database.runTransaction(async (transaction) => {
    await insertRows(transaction, 'documents', [document], 'ON CONFLICT DO NOTHING');
    await insertVersion(transaction, version, passages);
  });
}
