import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { colors } from '../../../constants/theme';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useComparedSeries } from '../hooks/useComparedSeries';

/** The way back to a comparison in progress, at the foot of the list pane. */
export function ComparisonBar() {
  const { t } = useTranslation();
  const { openScreen } = usePaneNavigation();
  const { comparedIds, replaceSeries } = useComparedSeries();
  if (comparedIds.length === 0) return null;
  return (
    <View style={styles.bar}>
      <ListRow
        isLast
        icon="git-compare-outline"
        title={t('statistics.compare.inProgress', { count: comparedIds.length })}
        onPress={() => openScreen('CompareSeries')}
        actions={
          <IconButton icon="close" label={t('statistics.compare.clear')} onPress={() => replaceSeries([])} />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.accentBorder, backgroundColor: colors.selected },
});
