/** Everything that a refresh may change, apart from the outcome that it records on each source. */
export async function readStatisticsState(database) {
  const state = {
    sources: await database.getAll('SELECT id, version, institution, coverage_to, source_date FROM sources'),
  };
  for (const tableName of [
    'series',
    'observations',
    'source_records',
    'observation_revisions',
    'companies',
  ]) {
    state[tableName] = await database.getAll(`SELECT * FROM ${tableName}`);
  }
  return state;
}

export const getSource = (database, id) => database.getFirst('SELECT * FROM sources WHERE id = ?', [id]);

export const getSeries = (database, id) => database.getFirst('SELECT * FROM series WHERE id = ?', [id]);

export async function getValue(database, seriesId, period) {
  const sql = 'SELECT value FROM observations WHERE series_id = ? AND period = ?';
  return (await database.getFirst(sql, [seriesId, period]))?.value;
}
