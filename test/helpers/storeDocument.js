import { insertRows } from '../../src/database/insertRows';
import { createIndexTexts, insertVersion } from '../../src/database/versionWriter';
import { packBlocks } from '../../src/utils/passageBlocks';

/** A PassageDraft of one paragraph, on page 1 unless `fields` say otherwise. */
export function createClause(text, fields) {
  return { kind: 'clause', page: 1, ...packBlocks([{ type: 'paragraph', text }]), ...fields };
}

/** The PassageDrafts of a section: its heading, then one numbered subsection for each text. */
export function createSection(number, heading, texts, fields) {
  const provision = { provisionId: `s${number}`, provisionType: 'section', heading, ...fields };
  const headingBlocks = packBlocks([{ type: 'heading', text: `${number}. ${heading}`, indent: 1 }]);
  return [
    { kind: 'heading', page: 1, clauseRef: number, ...headingBlocks, ...provision },
    ...texts.map((text, index) => createClause(text, { clauseRef: `${number}(${index + 1})`, ...provision })),
  ];
}

/** Stores a version with its PassageDrafts, and its document unless that exists. */
export function storeDocument(database, drafts, { document: documentFields, version: versionFields } = {}) {
  const document = {
    id: 'test',
    title: { en: 'Test Ordinance' },
    institution: 'Test Office',
    docType: 'ordinance_text',
    origin: 'included',
    ...documentFields,
  };
  const version = {
    id: `${document.id}-v1`,
    documentId: document.id,
    language: 'en',
    issued: '2024-01-01',
    contentHash: document.id,
    pageCount: drafts.at(-1)?.page ?? 1,
    ...versionFields,
  };
  const passages = drafts.map((draft) => ({ ...draft, indexTexts: createIndexTexts(draft) }));
  return database.runTransaction(async (transaction) => {
    await insertRows(transaction, 'documents', [document], 'ON CONFLICT DO NOTHING');
    await insertVersion(transaction, version, passages);
  });
}
