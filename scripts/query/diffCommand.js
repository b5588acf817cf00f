import path from 'node:path';
import { COUNTED_TYPES } from '../../src/constants/redline';
import { listVersionPassages } from '../../src/database/passageQueries';
import { comparePassages } from '../../src/features/comparisons/diff/comparePassages';
import { importPdfFile } from '../lib/importPdfFile';
import { openPackDatabase } from '../lib/packDatabase';

async function readPdfPassages(database, filePath) {
  // npm runs a script in the project's directory, and passes the caller's as INIT_CWD.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '.', filePath);
  const passages = await listVersionPassages(database, await importPdfFile(database, absolutePath));
  if (passages.length === 0) throw new Error(`Cannot compare "${filePath}": it has no searchable text`);
  return passages;
}

/** Imports two PDFs with the app's own code, and resolves to their ComparedClauses. */
export async function comparePdfFiles(database, oldFilePath, newFilePath) {
  return comparePassages(
    await readPdfPassages(database, oldFilePath),
    await readPdfPassages(database, newFilePath),
  );
}

function formatClauseRef({ scheduleNumber, clauseRef }) {
  if (typeof scheduleNumber !== 'string') return clauseRef;
  return [`Schedule ${scheduleNumber}`.trim(), clauseRef].filter(Boolean).join(', ');
}

export async function runDiffCommand(filePaths) {
  if (filePaths.length !== 2) {
    throw new Error(`Invalid argument count ${filePaths.length}: expected diff OLD.pdf NEW.pdf`);
  }
  const diff = await comparePdfFiles(await openPackDatabase(), ...filePaths);
  const changes = diff
    .filter((clause) => COUNTED_TYPES.includes(clause.type))
    .map((clause) => ({ type: clause.type, clauseRef: formatClauseRef(clause) }));
  console.log(JSON.stringify({ changes }));
}
