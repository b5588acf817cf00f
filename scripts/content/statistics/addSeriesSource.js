import { insertRows } from '../../../src/database/insertRows';

/**
 * Adds a catalogue source with its figures. One without figures is added only if a refresh can supply them.
 */
export async function addSeriesSource(transaction, { definitions, ...source }, { observations, records, retrievedOn }) {
  if (observations.length === 0 && !source.isRefreshable) return;

  const { firstPosition } = await transaction.getFirst('SELECT count(*) AS first_position FROM series_definitions');
  const orderedDefinitions = definitions.map((definition, index) => ({ ...definition, position: firstPosition + index }));
  const filledIds = new Set(observations.map((observation) => observation.seriesId));
  const periods = observations.filter(({ value }) => value !== null).map(({ period }) => period).sort();
  const dates = { sourceDate: retrievedOn, isRetrievalDate: true };

  await insertRows(transaction, 'sources', [
    { ...source, ...dates, kind: 'dataset', coverageFrom: periods[0], coverageTo: periods.at(-1) },
  ]);
  await insertRows(
    transaction,
    'series_definitions',
    orderedDefinitions.map((definition) => ({ id: definition.id, sourceId: source.id, definition })),
  );
  await insertRows(
    transaction,
    'series',
    orderedDefinitions.filter(({ id }) => filledIds.has(id)).map((definition) => ({ ...definition, ...dates })),
  );
  await insertRows(transaction, 'observations', observations);
  await insertRows(transaction, 'source_records', records);
}
