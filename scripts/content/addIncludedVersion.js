import { createHash } from 'node:crypto';
import { createIndexTexts, insertVersion } from '../../src/database/versionWriter';

/** Adds a version of an included document to the pack. `passageDrafts` are PassageDrafts. */
export function addIncludedVersion(transaction, version, passageDrafts) {
  const passages = passageDrafts.map((draft) => ({ ...draft, indexTexts: createIndexTexts(draft) }));
  const contentHash = createHash('sha256').update(JSON.stringify(passages)).digest('hex');
  const pageCount = passages.at(-1).page;
  return insertVersion(transaction, { pageCount, ...version, contentHash }, passages, 'passage_index_texts');
}
