import { createFakeLocalModel } from '../../../test/fakes/fakeLocalModel';
import { explainPassages } from './explanation';

const REQUEST = { passages: [{ text: 'First' }, { text: 'Second' }], question: 'Why?', language: 'en' };

function explainWithReply(reply) {
  return explainPassages(
    createFakeLocalModel({ explanation: { statements: [], nextSteps: [], ...reply } }),
    REQUEST,
  );
}

test('keeps only the distinct citations of shown passages', async () => {
  const explanation = await explainWithReply({
    statements: [{ text: 'Cited', passageNumbers: [0, 2, 2, 1.5, 3] }],
  });

  expect(explanation.statements).toEqual([{ text: 'Cited', passageNumbers: [2] }]);
});

test('drops a step with no valid citation or no text', async () => {
  const validStep = { condition: 'it rains', action: 'stop', passageNumbers: [1] };

  const explanation = await explainWithReply({
    nextSteps: [{ ...validStep, passageNumbers: [9] }, { ...validStep, action: ' ' }, validStep],
  });

  expect(explanation.nextSteps).toEqual([validStep]);
});

test('returns null when nothing is cited', async () => {
  expect(await explainWithReply({ statements: [{ text: 'Uncited', passageNumbers: [] }] })).toBeNull();
});
