import { useDispatch, useSelector } from 'react-redux';
import { setComparedSeries } from '../../../store/comparedSeriesSlice';

/** The ids of the series being compared, which outlast the screen that chose them. */
export function useComparedSeries() {
  const dispatch = useDispatch();
  const comparedIds = useSelector((state) => state.comparedSeries);
  const replaceSeries = (seriesIds) => dispatch(setComparedSeries(seriesIds));
  return {
    comparedIds,
    replaceSeries,
    toggleSeries: (seriesId) =>
      replaceSeries(
        comparedIds.includes(seriesId)
          ? comparedIds.filter((id) => id !== seriesId)
          : [...comparedIds, seriesId],
      ),
  };
}
