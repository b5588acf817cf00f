import { getAllAsJson } from '../../../database/rowMapping';
import { findHighlights } from '../../../search/highlighting';
import { toMatchExpression } from '../../../search/queryParsing';
import { listDocumentsByIds } from '../documentRepository';
import { DOCUMENT_FILTER_SQL } from './searchFilters';

const MAX_TITLE_MATCH_COUNT = 50;

const INCLUDED_MATCHES_SQL = `
  SELECT id FROM title_index JOIN documents ON documents.id = title_index.document_id
  WHERE title_index MATCH ?2 AND ${DOCUMENT_FILTER_SQL}
  ORDER BY is_restricted, rank LIMIT ${MAX_TITLE_MATCH_COUNT}`;

// Each content pack replaces title_index, and imports are few, so their titles are matched in memory.
const IMPORTED_TITLES_SQL = `
  SELECT id, title_json FROM documents WHERE origin = 'imported' AND ${DOCUMENT_FILTER_SQL} ORDER BY rowid DESC`;

const hasEveryTerm = (text, terms) => terms.every((term) => findHighlights(text, [term]).length > 0);

/** Returns the documents whose title or number matches the first QueryPlan that has a match, imports first. */
export async function searchTitles(database, plans, filters) {
  const filtersJson = JSON.stringify(filters);
  const importedDocuments = await getAllAsJson(database, ['id', 'title_json'], IMPORTED_TITLES_SQL, [
    filtersJson,
  ]);
  for (const { terms } of plans) {
    const matches = [
      ...importedDocuments.filter(({ title }) => hasEveryTerm(title.en, terms)),
      ...(await database.getAll(INCLUDED_MATCHES_SQL, [filtersJson, toMatchExpression(terms)])),
    ];
    const documentIds = matches.slice(0, MAX_TITLE_MATCH_COUNT).map(({ id }) => id);
    if (documentIds.length > 0) return listDocumentsByIds(database, documentIds);
  }
  return [];
}
