import { useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { ListPane } from '../../../components/ListPane';
import { QueryView } from '../../../components/QueryView';
import { spacing } from '../../../constants/theme';
import { SelectedRouteContext } from '../../../contexts/PaneContext';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import { listCategoryTiles } from '../categories';
import { CategoryTile } from '../components/CategoryTile';
import { ComparisonBar } from '../components/ComparisonBar';
import { SearchableSeriesList } from '../components/SearchableSeriesList';
import { SeriesRow } from '../components/SeriesRow';
import { UpdateBar } from '../components/UpdateBar';
import { listSeriesSummaries } from '../seriesRepository';

const TILE_GAP = 10;
const MIN_THREE_COLUMN_WIDTH = 560;
const renderSeries = (series, terms) => <SeriesRow series={series} terms={terms} />;

function DataHome({ onOpenList }) {
  const { t } = useTranslation();
  const { listWidth } = useLayout();
  const query = useDatabaseQuery(listCategoryTiles);
  const columnCount = listWidth >= MIN_THREE_COLUMN_WIDTH ? 3 : 2;
  // One point is left for the pane's divider.
  const tileWidth = Math.floor((listWidth - 1 - 2 * spacing.lg - (columnCount - 1) * TILE_GAP) / columnCount);
  return (
    <ListPane
      title={t('common.tabs.Data')}
      actions={
        <IconButton
          icon="search-outline"
          label={t('statistics.searchAll')}
          onPress={() => onOpenList(null)}
        />
      }
    >
      <QueryView query={query}>
        {(categories) => (
          <ScrollView contentContainerStyle={styles.home}>
            <UpdateBar />
            <View style={styles.tiles}>
              {categories.map((category) => (
                <CategoryTile
                  key={category.id}
                  category={category}
                  width={tileWidth}
                  onPress={() => onOpenList(category.id)}
                />
              ))}
            </View>
          </ScrollView>
        )}
      </QueryView>
      <ComparisonBar />
    </ListPane>
  );
}

/** Lists one category, or every series where `category` is null. */
function SeriesList({ category, onOpenList, onBack }) {
  const { t, localize } = useFormatter();
  const query = useDatabaseQuery(listSeriesSummaries, [category]);
  const getHeading = useCallback((series) => localize(series.groupName), [localize]);
  // An open detail screen takes Android's back button first.
  useBackHandler(useContext(SelectedRouteContext) === null, onBack);
  return (
    <ListPane
      title={t(category ? `statistics.categories.${category}` : 'statistics.allSeries')}
      onBack={onBack}
    >
      <SearchableSeriesList
        query={query}
        getHeading={getHeading}
        renderSeries={renderSeries}
        autoFocus={!category}
        onSearchAll={category && (() => onOpenList(null))}
      />
      <ComparisonBar />
    </ListPane>
  );
}

export function DataListScreen() {
  const [list, setList] = useState(null);
  const openList = (category) => setList({ category });
  if (!list) return <DataHome onOpenList={openList} />;
  return <SeriesList category={list.category} onOpenList={openList} onBack={() => setList(null)} />;
}

const styles = StyleSheet.create({
  home: { gap: TILE_GAP, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: TILE_GAP },
});
