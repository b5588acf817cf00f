import { useMemo, useState } from 'react';
import { resolveRange } from '../periodRanges';
import {
  applyView,
  applyViews,
  createTimeline,
  isChangeView,
  listBasePeriods,
  listViews,
  sliceTimeline,
} from '../seriesViews';

function getDefaultPreset({ frequency, isCount }) {
  if (frequency === 'annual') return 'all';
  // Bars that open records must be wide enough to tap.
  return isCount ? 'fiveYears' : 'tenYears';
}

/**
 * The user's choice of range, view and display for `seriesList`, and the timelines that result. The
 * series share a unit and a frequency, and at least one has an observation.
 */
export function useExplorer(seriesList) {
  const [firstSeries] = seriesList;
  const { frequency } = firstSeries;
  const isSingle = seriesList.length === 1;
  const [choices, setChoices] = useState({
    range: { preset: getDefaultPreset(firstSeries) },
    view: 'values',
    basePeriod: null,
    display: isSingle && firstSeries.isCount ? 'bar' : 'line',
  });

  const timeline = useMemo(() => createTimeline(seriesList), [seriesList]);
  const basePeriods = useMemo(() => listBasePeriods(timeline), [timeline]);
  const coverage = { from: timeline.periods[0], to: timeline.periods.at(-1) };
  const { from, to } = resolveRange(choices.range, coverage, frequency);

  // Adding or removing a compared series can invalidate an earlier choice.
  const views = listViews(firstSeries).filter((view) => view !== 'rebased' || basePeriods.length > 0);
  const view = views.includes(choices.view) ? choices.view : 'values';
  const displays = isSingle ? ['line', 'bar', 'table'] : ['line', 'table'];
  const display = displays.includes(choices.display) ? choices.display : 'line';
  const basePeriod = basePeriods.includes(choices.basePeriod)
    ? choices.basePeriod
    : (basePeriods.find((period) => period >= from) ?? basePeriods.at(-1));

  const chartTimeline = useMemo(
    () => sliceTimeline(applyView(timeline, view, basePeriod), { from, to }),
    [timeline, view, basePeriod, from, to],
  );
  // One series has a column for each of several views; compared series have one column each.
  const tableTimeline = useMemo(() => {
    if (timeline.columns.length > 1) return chartTimeline;
    const derivedViews =
      view === 'rebased' ? [view] : listViews(timeline.columns[0].series).filter(isChangeView);
    return sliceTimeline(applyViews(timeline, ['values', ...derivedViews], basePeriod), { from, to });
  }, [timeline, chartTimeline, view, basePeriod, from, to]);

  return {
    seriesList,
    frequency,
    timeline,
    chartTimeline,
    tableTimeline,
    preset: choices.range.preset,
    range: { from, to },
    views,
    view,
    displays,
    display,
    basePeriods,
    basePeriod,
    changeChoices: (changes) => setChoices((previous) => ({ ...previous, ...changes })),
  };
}
