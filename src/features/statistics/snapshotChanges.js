import { getSnapshot } from '../projects/snapshotRepository';
import { getSeriesDetail } from './seriesRepository';

const indexByPeriod = (observations) => new Map(observations.map((item) => [item.period, item]));

/**
 * Returns, newest first, the periods whose value or status differs. `previous` or `current` is null
 * where that side lacks the period.
 */
function listObservationChanges(previousObservations, currentObservations) {
  const previousByPeriod = indexByPeriod(previousObservations);
  const currentByPeriod = indexByPeriod(currentObservations);
  return [...new Set([...previousByPeriod.keys(), ...currentByPeriod.keys()])]
    .sort()
    .reverse()
    .map((period) => ({
      period,
      previous: previousByPeriod.get(period) ?? null,
      current: currentByPeriod.get(period) ?? null,
    }))
    .filter(
      ({ previous, current }) => previous?.value !== current?.value || previous?.status !== current?.status,
    );
}

/** A snapshot with its frozen `series`, the `currentSeries` (null if removed), and the `changes` since. */
export async function getSnapshotDetail(database, snapshotId) {
  const snapshot = await getSnapshot(database, snapshotId);
  if (!snapshot) return null;
  const { series, observations } = snapshot.data;
  const currentSeries = await getSeriesDetail(database, snapshot.seriesId);
  return {
    taken: snapshot.taken,
    hasNewerData: snapshot.hasNewerData,
    series: { ...series, observations, officialUrl: series.url ?? currentSeries?.officialUrl },
    currentSeries,
    changes: currentSeries ? listObservationChanges(observations, currentSeries.observations) : [],
  };
}
