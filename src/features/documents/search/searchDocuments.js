import { listPassageDetails } from '../../../database/passageQueries';
import { containsHan } from '../../../search/normalization';
import { validateQueryLength } from '../../../search/queryParsing';
import { createHit } from './passageHits';
import { createQueryPlans, listHighlightTerms } from './queryPlans';
import { parseCitation } from './referenceParsing';
import { findReferencedPassageIds } from './referenceSearch';
import { DEFAULT_FILTERS } from './searchFilters';
import { rankProvisions } from './textSearch';
import { searchTitles } from './titleSearch';

export const RESULT_PAGE_SIZE = 20;

async function searchText(database, plans, { filters, queryLength, offset }) {
  for (const plan of plans) {
    const rows = await rankProvisions(database, plan, {
      filters,
      queryLength,
      offset,
      limit: RESULT_PAGE_SIZE,
    });
    if (rows.length === 0) continue;
    const passages = await listPassageDetails(
      database,
      rows.map((row) => row.passageId),
    );
    const headingPages = new Map(rows.map((row) => [row.passageId, row.headingPage]));
    const highlightTerms = listHighlightTerms(plan);
    return {
      plan,
      totalCount: rows[0].totalCount,
      hits: passages.map((passage) => createHit(passage, highlightTerms, headingPages.get(passage.id))),
    };
  }
  return { plan: null, totalCount: 0, hits: [] };
}

async function searchReference(database, reference, filters, language) {
  const passageIds = await findReferencedPassageIds(database, reference, filters, language);
  const passages = await listPassageDetails(database, passageIds);
  return passages.map((passage) => createHit(passage, []));
}

// "Cap 123 drainage" looks for "drainage" within that chapter.
async function searchWords(database, queryText, { chapter, remainingText }, options) {
  const chapterResult =
    chapter &&
    (await searchText(database, createQueryPlans(remainingText), {
      ...options,
      filters: { ...options.filters, chapter },
      queryLength: remainingText.length,
    }));
  if (chapterResult?.plan) return chapterResult;
  return searchText(database, createQueryPlans(queryText), { ...options, queryLength: queryText.length });
}

/**
 * Returns one page of results. `hits` has one passage for each provision whose text matches, of
 * `totalCount` in all. The first page also has `referenceHits`, the provisions that the query cites,
 * and `titleMatches`, the documents whose title matches. `language` orders the languages of a citation.
 */
export async function searchDocuments(
  database,
  queryText,
  { filters = DEFAULT_FILTERS, language = 'en', offset = 0 } = {},
) {
  validateQueryLength(queryText);
  const citation = parseCitation(queryText);
  const isFirstPage = offset === 0;
  const preferredLanguage = containsHan(queryText) ? 'zh' : language;
  const referenceHits =
    isFirstPage && citation.reference
      ? await searchReference(database, citation.reference, filters, preferredLanguage)
      : [];

  // A bare number such as "2.5" can also be text, but a citation that names a chapter or a schedule is not.
  const isOnlyCitation =
    referenceHits.length > 0 && (citation.reference.chapter || citation.reference.scheduleNumber);
  if (isOnlyCitation) return { referenceHits, titleMatches: [], hits: [], totalCount: 0, nextOffset: null };

  const { plan, hits, totalCount } = await searchWords(database, queryText, citation, { filters, offset });
  const titlePlans = plan && !citation.chapter ? [plan] : createQueryPlans(queryText);
  const titleMatches = isFirstPage ? await searchTitles(database, titlePlans, filters) : [];
  const nextOffset = offset + RESULT_PAGE_SIZE;
  return {
    referenceHits,
    titleMatches,
    hits,
    totalCount,
    nextOffset: nextOffset < totalCount ? nextOffset : null,
  };
}
