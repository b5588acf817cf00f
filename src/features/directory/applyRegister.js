import { insertRows } from '../../database/insertRows';
import { INCOMING_TABLE_NAME, mergeCompanies } from '../../database/mergeCompanies';
import { toLocalDate } from '../../utils/formatting';
import { REGISTER_SOURCE_ID } from './registerAdapter';

/**
 * Stores the result of parseRegister. `sourceDate` is the date of retrieval, since the file has no date
 * of its own. An empty register changes nothing.
 *
 * @returns {Promise<{addedCount: number, changedCount: number}>}
 */
export async function applyRegister(transaction, companies, sourceDate = toLocalDate(new Date())) {
  if (companies.length === 0) return { addedCount: 0, changedCount: 0 };
  const sharedValues = { isListed: true, sourceId: REGISTER_SOURCE_ID, sourceDate };
  const rows = companies.map((company) => ({ ...company, ...sharedValues }));
  return mergeCompanies(transaction, () => insertRows(transaction, INCOMING_TABLE_NAME, rows));
}
