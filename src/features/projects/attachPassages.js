import { listPassageDetails } from '../../database/passageQueries';

/** Gives each item the `passage` that its `passageId` names, or null, with one query. */
export async function attachPassages(database, items) {
  const passages = await listPassageDetails(
    database,
    items.map((item) => item.passageId),
  );
  const passagesById = new Map(passages.map((passage) => [passage.id, passage]));
  return items.map((item) => ({ ...item, passage: passagesById.get(item.passageId) ?? null }));
}
