import { scoreAnswer } from './evaluateAsk';

const passages = ['s10', 'sch3_s6'].map((provisionId) => ({ chapter: '1', provisionId }));
const expectedProvisions = ['s1', 'sch3'].map((provision) => ({ chapter: '1', provision }));

test('matches a descendant of a provision, but not a longer number', () => {
  expect(scoreAnswer({ hasEvidence: true, passages }, expectedProvisions)).toMatchObject({
    recall: 0.5,
    reciprocalRank: 0.5,
  });
});

test('counts a withheld answer as a miss', () => {
  expect(scoreAnswer({ hasEvidence: false, passages }, expectedProvisions)).toMatchObject({
    recall: 0,
    reciprocalRank: 0,
  });
});
