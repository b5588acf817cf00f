import { setSourceStatus } from './sourceRepository';

/** Marks as failed the sources that a crash left at "updating". Their transaction never committed. */
export async function recoverInterruptedRefresh(database) {
  const sources = await database.getAll("SELECT id FROM sources WHERE status = 'updating'");
  if (sources.length === 0) return;
  const sourceIds = sources.map(({ id }) => id);
  await setSourceStatus(database, sourceIds, 'failed', {
    code: 'sources.interrupted',
    message: 'The refresh ended before it stored a result',
  });
}
