import { INCOMING_TABLE_NAME, mergeCompanies } from '../mergeCompanies';

/** Keeps the stored register where the pack has none, or where a refresh has fetched a newer one. */
export async function installCompanies(transaction) {
  const { packDate, storedDate } = await transaction.getFirst(`
    SELECT (SELECT max(source_date) FROM pack.companies) AS pack_date,
      (SELECT max(source_date) FROM main.companies WHERE is_listed) AS stored_date`);
  if (packDate === null || (storedDate !== null && storedDate > packDate)) return;
  await mergeCompanies(transaction, () =>
    transaction.executeScript(`INSERT INTO ${INCOMING_TABLE_NAME} SELECT * FROM pack.companies`),
  );
}
