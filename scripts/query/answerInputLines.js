import readline from 'node:readline';
import { AppError } from '../../src/utils/AppError';

/** Prints `answerLine(line)` as one JSON line for each line of standard input. A refused line gets an `error`. */
export async function answerInputLines(answerLine) {
  for await (const line of readline.createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    try {
      console.log(JSON.stringify(await answerLine(line)));
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      console.log(JSON.stringify({ results: [], error: error.message }));
    }
  }
}

export function toPassageResult({ chapter, provisionId, clauseRef, page, text }) {
  return { chapter, provisionId, clauseRef, page, text };
}
