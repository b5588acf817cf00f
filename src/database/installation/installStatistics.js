import { replaceTableRows, upsertTableRows } from './copyPackRows';

export function installSources(transaction) {
  return upsertTableRows(transaction, 'sources');
}

export async function installStatistics(transaction) {
  await upsertTableRows(transaction, 'series');
  await replaceTableRows(transaction, 'series_definitions');
  await replaceTableRows(transaction, 'observations');
  await replaceTableRows(transaction, 'source_records');
}
