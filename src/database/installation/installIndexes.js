import { replaceTableRows } from './copyPackRows';

export async function installIndexes(transaction) {
  await replaceTableRows(transaction, 'papers');
  await replaceTableRows(transaction, 'title_index');
}
