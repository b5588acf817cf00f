import fs from 'node:fs';
import path from 'node:path';
import { openPackDatabase } from '../lib/packDatabase';
import { PROJECT_DIRECTORY } from '../lib/paths';
import { evaluateAsk } from './evaluateAsk';
import { evaluateDictionary } from './evaluateDictionary';

const DEFAULT_DIRECTORY = path.join(PROJECT_DIRECTORY, '../shared/evaluation');
const EVALUATORS = { 'dictionary-queries.jsonl': evaluateDictionary, 'questions.jsonl': evaluateAsk };

function readJsonLines(filePath) {
  const lines = fs.readFileSync(filePath, 'utf8').split('\n');
  return lines.filter((line) => line.trim()).map((line) => JSON.parse(line));
}

async function main() {
  const directory = process.argv[2] ?? DEFAULT_DIRECTORY;
  const fileNames = Object.keys(EVALUATORS).filter((name) => fs.existsSync(path.join(directory, name)));
  if (fileNames.length === 0) {
    throw new Error(`Directory "${directory}" has none of ${Object.keys(EVALUATORS).join(', ')}`);
  }
  const database = await openPackDatabase();
  for (const fileName of fileNames) {
    console.log(fileName);
    console.table(await EVALUATORS[fileName](database, readJsonLines(path.join(directory, fileName))));
  }
}

main();
