import { searchTerms } from '../../src/features/dictionary/termSearch';
import { openPackDatabase } from '../lib/packDatabase';
import { answerInputLines } from './answerInputLines';

export async function runDictionaryCommand() {
  const database = await openPackDatabase();
  await answerInputLines(async (queryText) => ({
    results: (await searchTerms(database, queryText)).map(({ en, zhHant }) => ({ en, zhHant })),
  }));
}
