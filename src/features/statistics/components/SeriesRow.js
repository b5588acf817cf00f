import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FavouriteMark } from '../../../components/FavouriteStar';
import { HighlightedText } from '../../../components/HighlightedText';
import { ListRow } from '../../../components/ListRow';
import { SourceLine } from '../../../components/SourceLine';
import { colors, spacing } from '../../../constants/theme';
import { usePaneNavigation, useSelectedParams } from '../../../contexts/PaneContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import { findHighlights } from '../../../search/highlighting';
import { formatSeriesNumber, formatSeriesUnit } from '../seriesFormatting';
import { Sparkline } from './Sparkline';

const MIN_SIDE_BY_SIDE_WIDTH = 350;

/** A series summary within its group. `terms` are the QueryTerms to highlight. */
export function SeriesRow({ series, terms }) {
  const formatter = useFormatter();
  const { openScreen } = usePaneNavigation();
  const isSelected = useSelectedParams('Series')?.seriesId === series.id;
  const isStacked = useLayout().listWidth < MIN_SIDE_BY_SIDE_WIDTH;
  const name = formatter.localize(series.shortName);
  return (
    <ListRow
      isSelected={isSelected}
      onPress={() => openScreen('Series', { seriesId: series.id })}
      trailing={
        <View style={isStacked ? styles.stackedFigures : styles.figures}>
          <Sparkline values={series.trend} width={52} height={isStacked ? 20 : 26} />
          <View style={styles.latest}>
            <AppText weight="semibold" isNumeric>
              {formatSeriesNumber(series, series.lastValue)}
            </AppText>
            <AppText variant="small" weight="regular" color={colors.textSecondary}>
              {formatter.formatDate(series.lastPeriod)}
            </AppText>
          </View>
        </View>
      }
    >
      <View style={styles.nameRow}>
        <HighlightedText
          weight="semibold"
          text={name}
          highlights={findHighlights(name, terms)}
          style={styles.name}
        />
        <FavouriteMark itemType="series" itemId={series.id} />
      </View>
      <AppText variant="caption" color={colors.textSecondary}>
        {formatSeriesUnit(formatter, series)}
      </AppText>
      <SourceLine variant="small" weight="regular" parts={[formatter.formatSourceDate(series)]} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedFigures: { alignItems: 'flex-end' },
  latest: { minWidth: 64, alignItems: 'flex-end' },
});
