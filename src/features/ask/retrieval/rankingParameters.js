/** docs/ask.md explains the ranking. Check a change to these with `npm run evaluate`. */
export const RANKING = {
  // A term's weight, relative to that of a concept.
  partWeight: 0.4,
  wordingWeight: 0.2,
  loneCharacterWeight: 0.5,

  // How many subjects and passages the first stage passes to the second.
  subjectCandidateCount: 70,
  passageCandidateCount: 50,

  // BM25F: what one occurrence in each field adds to a term's frequency.
  subjectFieldWeight: 1.2,
  headingFieldWeight: 1.5,
  bestPassageFieldWeight: 0.5,
  otherPassageFieldWeight: 0.2,
  topicFieldWeight: 0.7,
  // Multiplies the heading and passage weights of a document that has no subject index.
  subjectlessTextFactor: 4,
  // BM25's b.
  subjectLengthSensitivity: 0.2,
  passageLengthSensitivity: 0.4,

  // Added to the BM25F score.
  bestKeywordWeight: 0.15,
  topicWeight: 0.1,
  affinityWeight: 0.35,

  // A provision usually states its rule first, and its exceptions and formalities later.
  openingPassageFactor: 1.35,

  // Below this, the answer is "no clear answer", in a scope of at least that many passages.
  minConfidence: 7,
  largeScopePassageCount: 10000,
  // In a smaller scope, minConfidence is multiplied by the size ratio to this power, or by minScopeFactor if larger.
  scopeSizeExponent: 0.25,
  minScopeFactor: 0.4,
};
