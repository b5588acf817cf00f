import { v4 as createUuid } from 'uuid';
import { insertRows } from '../../database/insertRows';
import { changeProject } from './projectRepository';

/**
 * Newest first. `data` is the frozen `{series, observations}`, and `currentVersion` the version that the
 * series has now, or null if it is no longer included.
 */
const SNAPSHOTS_SQL = `
  SELECT snapshots.*, series.version AS current_version, coalesce(series.version > series_version, 0) AS has_newer_data
  FROM snapshots LEFT JOIN series ON series.id = snapshots.series_id`;

export function listSnapshots(database, projectId) {
  return database.getAll(`${SNAPSHOTS_SQL} WHERE project_id = ? ORDER BY taken DESC`, [projectId]);
}

export function getSnapshot(database, snapshotId) {
  return database.getFirst(`${SNAPSHOTS_SQL} WHERE snapshots.id = ?`, [snapshotId]);
}

/** Freezes the series, with its source's `institution`, and all its observations. */
export function takeSnapshot(database, projectId, seriesId) {
  return changeProject(database, projectId, async (transaction, taken) => {
    const series = await transaction.getFirst(
      `SELECT series.*, sources.institution FROM series JOIN sources ON sources.id = series.source_id WHERE series.id = ?`,
      [seriesId],
    );
    const observations = await transaction.getAll(
      'SELECT period, value, status, record_count FROM observations WHERE series_id = ? ORDER BY period',
      [seriesId],
    );
    const snapshot = {
      id: createUuid(),
      projectId,
      seriesId,
      seriesVersion: series.version,
      taken,
      data: { series, observations },
    };
    await insertRows(transaction, 'snapshots', [snapshot]);
  });
}
