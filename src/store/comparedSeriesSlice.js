import { createSlice } from '@reduxjs/toolkit';

/** The ids of the series on the comparison chart. */
export const comparedSeriesSlice = createSlice({
  name: 'comparedSeries',
  initialState: [],
  reducers: {
    setComparedSeries: (seriesIds, { payload }) => payload,
  },
});

export const { setComparedSeries } = comparedSeriesSlice.actions;
