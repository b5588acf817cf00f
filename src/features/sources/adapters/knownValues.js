import { createFormatError } from './parsing';

const hasValues = (observations, valuesByPeriod) =>
  Object.entries(valuesByPeriod).every(([period, value]) =>
    observations.some((observation) => observation.period === period && observation.value === value),
  );

function isConsistentWith(observations, otherObservations) {
  const otherValues = new Map(otherObservations.map(({ period, value }) => [period, value]));
  return observations.every(
    ({ period, value }) => !otherValues.has(period) || otherValues.get(period) === value,
  );
}

/**
 * For files whose layout is not documented. Of `candidates`, each a list of observations, returns the one
 * that has `knownValues` ({period: value}), as observations of `seriesId`. Throws if none has them, or if
 * two that have them disagree in another period.
 */
export function selectByKnownValues(candidates, seriesId, knownValues) {
  const [longestMatch, ...otherMatches] = candidates
    .filter((candidate) => hasValues(candidate, knownValues))
    .sort((first, second) => second.length - first.length);
  const description = `the known values ${JSON.stringify(knownValues)} of series "${seriesId}"`;
  if (!longestMatch) throw createFormatError(`No column has ${description}`);
  if (!otherMatches.every((match) => isConsistentWith(match, longestMatch))) {
    throw createFormatError(`${otherMatches.length + 1} different columns have ${description}`);
  }
  return longestMatch.map((observation) => ({ status: null, ...observation, seriesId }));
}
