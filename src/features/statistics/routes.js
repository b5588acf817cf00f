export const statisticsTab = {
  getList: () => require('./screens/DataListScreen').DataListScreen,
  getOverview: () => require('./screens/DataOverviewScreen').DataOverviewScreen,
};

export const statisticsScreens = {
  /** `{seriesId}` */
  Series: () => require('./screens/SeriesScreen').SeriesScreen,
  /** `{opensPicker}`, which is optional. The series are those of store/comparedSeriesSlice. */
  CompareSeries: () => require('./screens/CompareSeriesScreen').CompareSeriesScreen,
  /** `{seriesId, period}` */
  Records: () => require('./screens/RecordsScreen').RecordsScreen,
  /** `{snapshotId}` */
  Snapshot: () => require('./screens/SnapshotScreen').SnapshotScreen,
};
