import { createFormatError } from './adapters/parsing';

const PERIOD_FORMATS = {
  monthly: { pattern: /^\d{4}-(0[1-9]|1[0-2])$/, description: 'YYYY-MM' },
  quarterly: { pattern: /^\d{4}-Q[1-4]$/, description: 'YYYY-Qn' },
  annual: { pattern: /^\d{4}$/, description: 'YYYY' },
};

/**
 * Returns the parts of SourceData that belong to the series of `definitions`. Throws if a period does not
 * fit its series' frequency or occurs twice.
 */
export function selectValidFigures({ observations, records }, definitions) {
  const frequencies = new Map(definitions.map(({ id, frequency }) => [id, frequency]));
  const isDefined = ({ seriesId }) => frequencies.has(seriesId);
  const definedObservations = observations.filter(isDefined);
  const keys = new Set();
  for (const { seriesId, period } of definedObservations) {
    const { pattern, description } = PERIOD_FORMATS[frequencies.get(seriesId)];
    if (!pattern.test(period)) {
      throw createFormatError(`Invalid period "${period}" in series "${seriesId}": expected ${description}`);
    }
    const key = `${seriesId} ${period}`;
    if (keys.has(key)) throw createFormatError(`Duplicate period "${period}" in series "${seriesId}"`);
    keys.add(key);
  }
  return { observations: definedObservations, records: records.filter(isDefined) };
}
