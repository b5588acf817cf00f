import { parseArgs } from 'node:util';
import { searchDocuments } from '../../src/features/documents/search/searchDocuments';
import { DEFAULT_FILTERS } from '../../src/features/documents/search/searchFilters';
import { importPdfFile } from '../lib/importPdfFile';
import { openPackDatabase } from '../lib/packDatabase';
import { answerInputLines, toPassageResult } from './answerInputLines';

// Usage: search [--import FILE.pdf]. The file is the only import of a new database.
export async function runSearchCommand(commandArguments) {
  const { values } = parseArgs({ args: commandArguments, options: { import: { type: 'string' } } });
  const database = await openPackDatabase();
  if (values.import) await importPdfFile(database, values.import);
  const filters = { ...DEFAULT_FILTERS, origin: values.import ? 'imported' : null };
  await answerInputLines(async (queryText) => {
    const { referenceHits, hits } = await searchDocuments(database, queryText, { filters });
    const results = [...referenceHits, ...hits].map(({ passage, page }) =>
      toPassageResult({ ...passage, page }),
    );
    return { hasEvidence: results.length > 0, results };
  });
}
