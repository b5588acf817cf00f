import { ANSWER_PASSAGE_COUNT } from '../../../constants/limits';
import { PASSAGE_DETAILS_SQL } from '../../../database/passageQueries';
import { containsHan } from '../../../search/normalization';
import { validateQueryLength } from '../../../search/queryParsing';
import { selectCandidates } from './candidateSelection';
import { matchDocumentTopic, scoreProvision } from './provisionScoring';
import { analyzeQuestion } from './questionAnalysis';
import { RANKING } from './rankingParameters';
import {
  getIndexSizes,
  listCandidateProvisions,
  listPostings,
  listScopeVersions,
} from './retrievalRepository';
import { createTermEvidence } from './termEvidence';

async function collectEvidence(database, questionTerms) {
  const indexSizes = await getIndexSizes(database);
  const postings = await listPostings(database, questionTerms);
  return questionTerms.map((term, index) => createTermEvidence(term, postings[index], indexSizes));
}

async function rankProvisions(database, terms, versions) {
  const provisions = await listCandidateProvisions(database, {
    ...selectCandidates(terms, versions),
    versionIds: versions.map((version) => version.id),
  });
  const documents = new Map();
  for (const { documentId } of provisions) {
    if (documents.has(documentId)) continue;
    const version = versions.find((candidate) => candidate.documentId === documentId);
    documents.set(documentId, {
      topicMatches: matchDocumentTopic(terms, version),
      hasSubjects: version.subjectId !== null,
    });
  }
  return provisions
    .map((provision) => scoreProvision(terms, provision, documents.get(provision.documentId)))
    .sort((left, right) => right.score - left.score)
    .slice(0, ANSWER_PASSAGE_COUNT);
}

// The question's language comes first, then the better match, then the newer version.
function choosePassageId(passages, versions, isChineseQuestion) {
  const rankedPassages = passages.map((passage) => {
    const versionRank = versions.findIndex((version) => version.id === passage.versionId);
    const isOwnLanguage = versions[versionRank].language.startsWith('zh') === isChineseQuestion;
    return { ...passage, versionRank, isOwnLanguage };
  });
  rankedPassages.sort(
    (left, right) =>
      right.isOwnLanguage - left.isOwnLanguage ||
      right.score - left.score ||
      left.versionRank - right.versionRank ||
      left.indexId - right.indexId,
  );
  return rankedPassages[0].indexId;
}

/**
 * Returns the passages that best answer a question, one per provision, among all documents or a project's
 * pinned versions. Without `hasEvidence` they are only the nearest ones.
 */
export async function retrievePassages(database, question, projectId = null) {
  validateQueryLength(question);
  const questionTerms = await analyzeQuestion(database, question);
  const versions = await listScopeVersions(database, projectId);
  const terms = await collectEvidence(database, questionTerms);
  const provisions = await rankProvisions(database, terms, versions);
  const indexIds = provisions.map(({ passages }) =>
    choosePassageId(passages, versions, containsHan(question)),
  );
  const passages = await database.getAll(
    `${PASSAGE_DETAILS_SQL} JOIN json_each(?) AS ranked ON ranked.value = passages.index_id ORDER BY ranked.key`,
    [JSON.stringify(indexIds)],
  );
  return {
    passages,
    terms: terms.map(({ role, text, phrases, weight }) => ({ role, text, phrases, weight })),
    hasDocuments: versions.length > 0,
    hasEvidence: provisions.some((provision) => provision.coverage >= RANKING.minCoverage),
  };
}
