import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DetailScreen, DetailScrollView } from '../../../components/DetailScreen';
import { QueryView } from '../../../components/QueryView';
import { SourceLine } from '../../../components/SourceLine';
import { colors, sizes, spacing } from '../../../constants/theme';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import { PERIODS_PER_YEAR } from '../../../utils/periods';
import { listKeySeries } from '../categories';
import { KeyFigureList } from '../components/KeyFigureList';
import { LatestFigure } from '../components/LatestFigure';
import { NoFiguresState } from '../components/NoFiguresState';
import { SeriesChart } from '../components/SeriesChart';
import { formatSeriesUnit } from '../seriesFormatting';
import { listSeriesDetails } from '../seriesRepository';
import { createTimeline } from '../seriesViews';

const MAX_FAVOURITE_COUNT = 6;
const FEATURED_YEAR_COUNT = 10;
const CARD_INSET = 2 * (spacing.lg + 1);

function selectFavouriteIds({ favourites }) {
  return favourites
    .filter(({ itemType }) => itemType === 'series')
    .slice(0, MAX_FAVOURITE_COUNT)
    .map(({ itemId }) => itemId);
}

function FeaturedSeries({ series }) {
  const formatter = useFormatter();
  const { openScreen } = usePaneNavigation();
  const { detailWidth, detailPadding } = useLayout();
  const timeline = useMemo(() => {
    const periodCount = FEATURED_YEAR_COUNT * PERIODS_PER_YEAR[series.frequency] + 1;
    return createTimeline([{ ...series, observations: series.observations.slice(-periodCount) }]);
  }, [series]);
  return (
    <Card isPadded>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <AppText variant="heading">{formatter.localize(series.name)}</AppText>
          <AppText variant="caption" color={colors.textMuted}>
            {formatSeriesUnit(formatter, series)}
          </AppText>
        </View>
        <Button
          label={formatter.t('statistics.explore')}
          onPress={() => openScreen('Series', { seriesId: series.id })}
        />
      </View>
      <LatestFigure series={series} />
      <SeriesChart
        timeline={timeline}
        width={Math.min(sizes.readingWidth, detailWidth - 2 * detailPadding) - CARD_INSET}
        height={190}
      />
      <SourceLine
        variant="small"
        weight="regular"
        color={colors.textMuted}
        parts={[formatter.formatSource(series)]}
      />
    </Card>
  );
}

/** What the detail pane shows until a series is chosen: the leading index, favourites and key figures. */
export function DataOverviewScreen() {
  const { t } = useFormatter();
  const favouriteIds = useSelector(selectFavouriteIds, shallowEqual);
  const keySeriesQuery = useDatabaseQuery(listKeySeries);
  const favouritesQuery = useDatabaseQuery(listSeriesDetails, [favouriteIds], { keepsPreviousData: true });
  return (
    <DetailScreen title={t('statistics.overview.title')} hasDivider={false}>
      <QueryView query={keySeriesQuery}>
        {([featuredSeries, ...otherSeries]) =>
          featuredSeries ? (
            <DetailScrollView>
              <FeaturedSeries series={featuredSeries} />
              <KeyFigureList title={t('common.tabs.Favourites')} seriesList={favouritesQuery.data ?? []} />
              <KeyFigureList title={t('statistics.overview.keyFigures')} seriesList={otherSeries} />
            </DetailScrollView>
          ) : (
            <NoFiguresState />
          )
        }
      </QueryView>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
