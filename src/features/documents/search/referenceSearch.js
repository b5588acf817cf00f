import { MAX_QUERY_LENGTH } from '../../../constants/limits';
import { toSearchKey } from '../../../search/normalization';
import { groupBy } from '../../../utils/collections';
import { FILTERED_VERSIONS_SQL } from './searchFilters';

const CANDIDATES_SQL = `
  SELECT passages.id, version_id, kind, upper(clause_ref) AS clause_ref, language,
    heading, substr(text, 1, ${MAX_QUERY_LENGTH}) AS text
  FROM passages CROSS JOIN document_versions ON document_versions.id = version_id
  WHERE +version_id IN (${FILTERED_VERSIONS_SQL})`;
const ORDER_SQL = 'ORDER BY document_id, issued DESC, position';

// "(" is the character before ")", so the range holds "14" and "14(1)" but neither "14A" nor "14.1".
const CLAUSE_SQL = `${CANDIDATES_SQL}
  AND clause_ref IS NOT NULL AND upper(clause_ref) >= ?2 AND upper(clause_ref) < ?2 || ')'
  AND upper(schedule_number) IS ?3 ${ORDER_SQL}`;

const SCHEDULE_SQL = `${CANDIDATES_SQL}
  AND provision_type = 'schedule' AND upper(schedule_number) = ?2 AND kind = 'heading' ${ORDER_SQL}`;

// A passage is usually a subsection, so "14(1)(a)" is found in "14(1)".
function selectClosestPassage(candidates, clauseRef = '') {
  const clauses = candidates.filter((candidate) => candidate.kind === 'clause');
  const enclosingClauses = clauses
    .filter((clause) => clauseRef.startsWith(clause.clauseRef))
    .sort((left, right) => right.clauseRef.length - left.clauseRef.length);
  const isWholeProvision = !clauseRef.includes('(');
  return (isWholeProvision ? clauses[0] : enclosingClauses[0]) ?? clauses[0] ?? candidates[0];
}

function opensWith({ heading, text }, openingText) {
  const openingKey = toSearchKey(openingText);
  return [heading ?? '', text].some((candidateText) => toSearchKey(candidateText).startsWith(openingKey));
}

/** Returns the id of the passage that a Reference names in each version, `preferredLanguage` first. */
export async function findReferencedPassageIds(database, reference, filters, preferredLanguage) {
  const { chapter, scheduleNumber = null, clauseNumber, clauseRef, openingText } = reference;
  const filtersJson = JSON.stringify({ ...filters, chapter });
  const candidates = clauseNumber
    ? await database.getAll(CLAUSE_SQL, [filtersJson, clauseNumber, scheduleNumber])
    : await database.getAll(SCHEDULE_SQL, [filtersJson, scheduleNumber]);
  const matches = openingText
    ? candidates.filter((candidate) => opensWith(candidate, openingText))
    : candidates;
  const isPreferred = (passage) => passage.language.slice(0, 2) === preferredLanguage.slice(0, 2);
  return [...groupBy(matches, (candidate) => candidate.versionId).values()]
    .map((versionCandidates) => selectClosestPassage(versionCandidates, clauseRef))
    .sort((left, right) => isPreferred(right) - isPreferred(left))
    .map((passage) => passage.id);
}
