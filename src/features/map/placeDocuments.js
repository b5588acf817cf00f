import { tokenizeText } from '../../search/tokenization';
import { formatDocumentReference, formatVersionSource } from '../../utils/citations';
import { joinDetails } from '../../utils/formatting';

const DOCUMENTS_SQL = `
  SELECT documents.*, papers.items_json AS paper_items_json,
    sources.version, sources.source_date, sources.is_retrieval_date,
    (SELECT json_object('versionLabel', version_label, 'issued', issued, 'importedAt', imported_at)
     FROM document_versions WHERE document_id = documents.id
     ORDER BY coalesce(issued, imported_at) DESC LIMIT 1) AS newest_version_json
  FROM documents
  LEFT JOIN papers ON papers.id = documents.id
  LEFT JOIN sources ON sources.id = documents.source_id`;

export function getPlaceDocument(database, documentId) {
  return database.getFirst(`${DOCUMENTS_SQL} WHERE documents.id = ?`, [documentId]);
}

/** Everything that a place can link to: the user's imports first, then the newest. */
export function listLinkableDocuments(database) {
  return database.getAll(
    `${DOCUMENTS_SQL} ORDER BY origin = 'imported' DESC, documents.issued DESC, documents.id`,
  );
}

/** Reference, source name, version and date. */
export function formatDocumentSource(formatter, document) {
  const { institution, newestVersion, issued } = document;
  const reference = formatDocumentReference(formatter, document);
  if (newestVersion)
    return joinDetails([reference, formatVersionSource(formatter, { institution, ...newestVersion })]);
  return joinDetails([
    reference,
    formatter.formatDate(issued),
    document.sourceDate ? formatter.formatSource(document) : formatter.formatInstitution(institution),
  ]);
}

const tokenizeLocalizedText = (text) => tokenizeText(Object.values(text).join(' '));

/** A paper can cover several projects: returns the title of the one that shares most words with the label. */
export function findPlaceTitle({ title, paperItems }, label) {
  const labelTokens = [...new Set(tokenizeLocalizedText(label))];
  let best = { title, sharedCount: 0 };
  for (const item of paperItems ?? []) {
    const titleTokens = new Set(tokenizeLocalizedText(item.title));
    const sharedCount = labelTokens.filter((token) => titleTokens.has(token)).length;
    if (sharedCount > best.sharedCount) best = { title: item.title, sharedCount };
  }
  return best.title;
}

export function getDocumentRoute({ id, paperItems }) {
  return paperItems
    ? { name: 'Paper', params: { paperId: id } }
    : { name: 'Document', params: { documentId: id } };
}
