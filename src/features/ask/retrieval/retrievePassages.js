import { ANSWER_PASSAGE_COUNT } from '../../../constants/limits';
import { containsHan } from '../../../search/normalization';
import { validateQueryLength } from '../../../search/queryParsing';
import { groupBy, uniqueBy } from '../../../utils/collections';
import { hasClearAnswer } from './abstention';
import { selectCandidates } from './candidateSelection';
import { describeDocumentTopic } from './documentTopics';
import { scoreProvision } from './provisionScoring';
import { analyzeQuestion } from './questionAnalysis';
import { correctSpelling } from './questionSpelling';
import { RANKING } from './rankingParameters';
import {
  getIndexSizes,
  listCandidateProvisions,
  listIndexedPassages,
  listPostings,
  listScopeVersions,
} from './retrievalRepository';
import { createTermEvidence } from './termEvidence';

// More than an answer shows, because a schedule and one of its sections may lead to the same provision.
const RANKED_PROVISION_COUNT = ANSWER_PASSAGE_COUNT + 4;

const getProvisionKey = ({ id, documentId, provisionId }) => `${documentId} ${provisionId ?? id}`;

async function collectEvidence(database, question) {
  const terms = await analyzeQuestion(database, await correctSpelling(database, question));
  const indexSizes = await getIndexSizes(database);
  const postings = await listPostings(database, terms);
  return terms.map((term, index) => createTermEvidence(term, postings[index], indexSizes));
}

async function rankProvisions(database, terms, versions) {
  const provisions = await listCandidateProvisions(database, {
    ...selectCandidates(terms, versions),
    versionIds: versions.map((version) => version.id),
  });
  const versionsByDocument = groupBy(versions, (version) => version.documentId);
  return [...groupBy(provisions, (provision) => provision.documentId)]
    .flatMap(([documentId, documentProvisions]) => {
      const topic = describeDocumentTopic(terms, versionsByDocument.get(documentId));
      return documentProvisions.map((provision) => scoreProvision(terms, provision, topic));
    })
    .sort((left, right) => right.score - left.score)
    .slice(0, RANKED_PROVISION_COUNT);
}

// The question's language comes first, then the better match, then the newer version.
function choosePassageId(passages, versions, isChineseQuestion) {
  const choices = [...groupBy(passages, (passage) => passage.versionId)].flatMap(
    ([versionId, versionPassages]) => {
      const versionRank = versions.findIndex((version) => version.id === versionId);
      const isOwnLanguage = versions[versionRank].language.startsWith('zh') === isChineseQuestion;
      const openingId = Math.min(...versionPassages.map((passage) => passage.indexId));
      return versionPassages.map(({ indexId, score }) => ({
        indexId,
        versionRank,
        isOwnLanguage,
        score: indexId === openingId ? score * RANKING.openingPassageFactor : score,
      }));
    },
  );
  choices.sort(
    (left, right) =>
      right.isOwnLanguage - left.isOwnLanguage ||
      right.score - left.score ||
      left.versionRank - right.versionRank ||
      left.indexId - right.indexId,
  );
  return choices[0].indexId;
}

/**
 * Returns the passages that best answer a question, one per provision, among all documents or a project's
 * pinned versions. Without `hasEvidence` they are only the nearest ones.
 */
export async function retrievePassages(database, question, projectId = null) {
  validateQueryLength(question);
  const terms = await collectEvidence(database, question);
  const versions = await listScopeVersions(database, projectId);
  const provisions = await rankProvisions(database, terms, versions);
  const indexIds = provisions.map(({ passages }) =>
    choosePassageId(passages, versions, containsHan(question)),
  );
  const passages = await listIndexedPassages(database, indexIds);
  return {
    passages: uniqueBy(passages, getProvisionKey).slice(0, ANSWER_PASSAGE_COUNT),
    terms: terms.map(({ role, text, phrases, weight }) => ({ role, text, phrases, weight })),
    hasDocuments: versions.length > 0,
    hasEvidence: hasClearAnswer(terms, provisions, versions),
  };
}
