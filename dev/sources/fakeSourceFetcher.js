import { AppError } from '../../src/utils/AppError';
import { shiftPeriod } from '../../src/utils/periods';
import { createAbortError } from '../../src/utils/timeSlicing';

export const FAKE_MODES = ['nothing', 'newer', 'slow', 'fail'];

const NO_DATA = { series: [], observations: [], records: [] };
const NORMAL_DELAY_MS = 250;
const SLOW_DELAY_MS = 8000;

// The refresh stores this as the source's institution, so every source line and export shows it.
const FAKE_INSTITUTION = 'Sample data, not official';

function waitForDelay(delayMs, signal) {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => reject(createAbortError()));
  });
}

/** Revises the latest value of each series of a source, and adds one period. */
async function createNewerData(database, sourceId) {
  const latestObservations = await database.getAll(
    `SELECT id, frequency, fraction_digit_count, max(period) AS period, value FROM series JOIN observations ON series_id = id
    WHERE source_id = ? AND NOT is_count AND value IS NOT NULL GROUP BY id`,
    [sourceId],
  );
  if (latestObservations.length === 0) return NO_DATA;
  const observations = latestObservations.flatMap(({ id, frequency, period, value, fractionDigitCount }) => {
    const scaleValue = (factor) => Number((value * factor).toFixed(fractionDigitCount));
    return [
      { seriesId: id, period, value: scaleValue(1.005), status: 'revised' },
      {
        seriesId: id,
        period: shiftPeriod(period, frequency, 1),
        value: scaleValue(1.015),
        status: 'provisional',
      },
    ];
  });
  const series = latestObservations.map(({ id }) => ({ id }));
  return { series, observations, records: [], institution: FAKE_INSTITUTION };
}

let settings = { mode: 'nothing' };

export const getFakeMode = () => settings.mode;

/** `mode` is one of FAKE_MODES. Newer data continues the series that `database` holds. */
export function configureFake(mode, database) {
  settings = { mode, database };
}

/** A SourceFetcher that makes no request. */
export const fakeSourceFetcher = {
  async fetch(sourceId, since, { signal }) {
    const { mode, database } = settings;
    await waitForDelay(mode === 'slow' ? SLOW_DELAY_MS : NORMAL_DELAY_MS, signal);
    if (mode === 'fail') {
      throw new AppError('sources.httpStatus', `Simulated failure of sourceId "${sourceId}"`, {
        values: { status: 503 },
      });
    }
    return mode === 'newer' ? createNewerData(database, sourceId) : NO_DATA;
  },
};
