import { insertRows } from '../../database/insertRows';
import { mergeSeries } from '../../database/mergeSeries';
import { toLocalDate } from '../../utils/formatting';
import { applyRegister } from '../directory/applyRegister';
import { selectValidFigures } from './selectValidFigures';

async function applyFigures(transaction, sourceId, sourceData, sourceDate) {
  const rows = await transaction.getAll(
    'SELECT definition_json FROM series_definitions WHERE source_id = ?',
    [sourceId],
  );
  const fetchedIds = new Set(sourceData.series.map(({ id }) => id));
  const definitions = rows.map(({ definition }) => definition).filter(({ id }) => fetchedIds.has(id));
  const { observations, records } = selectValidFigures(sourceData, definitions);
  const series = definitions.map((definition) => ({ ...definition, sourceDate, isRetrievalDate: true }));

  await insertRows(transaction, 'series', series, 'ON CONFLICT DO NOTHING');
  return mergeSeries(transaction, async () => {
    await insertRows(transaction, 'incoming_series', series);
    await insertRows(transaction, 'incoming_observations', observations);
    await insertRows(transaction, 'incoming_records', records);
  });
}

async function applyCompanies(transaction, sourceId, companies, sourceDate) {
  const counts = await applyRegister(transaction, companies, sourceDate);
  if (counts.addedCount + counts.changedCount > 0) {
    await transaction.runStatement('UPDATE sources SET version = version + 1, source_date = ? WHERE id = ?', [
      sourceDate,
      sourceId,
    ]);
  }
  return counts;
}

/** Stores a source's SourceData, and the outcome on its row, in one transaction. */
export function applySourceData(database, sourceId, sourceData) {
  const now = new Date();
  return database.runTransaction(async (transaction) => {
    const counts = sourceData.companies
      ? await applyCompanies(transaction, sourceId, sourceData.companies, toLocalDate(now))
      : await applyFigures(transaction, sourceId, sourceData, toLocalDate(now));
    await transaction.runStatement(
      `UPDATE sources SET status = 'ok', last_error_json = NULL, last_updated = ?, added_count = ?,
        changed_count = ?, institution = coalesce(?, institution) WHERE id = ?`,
      [now.toISOString(), counts.addedCount, counts.changedCount, sourceData.institution ?? null, sourceId],
    );
    return counts;
  });
}
