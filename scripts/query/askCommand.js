import { retrievePassages } from '../../src/features/ask/retrieval/retrievePassages';
import { openPackDatabase } from '../lib/packDatabase';
import { answerInputLines, toPassageResult } from './answerInputLines';

export async function runAskCommand() {
  const database = await openPackDatabase();
  await answerInputLines(async (question) => {
    const { hasEvidence, passages } = await retrievePassages(database, question);
    return { hasEvidence, results: passages.map(toPassageResult) };
  });
}
