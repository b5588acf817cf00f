import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, spacing } from '../../../constants/theme';
import { changeDirectoryFilters } from '../../../store/directoryFiltersSlice';
import { formatNumber, joinDetails } from '../../../utils/formatting';
import { TRADES } from '../trades';
import { TRADE_ICONS } from './tradeIcons';

/** The size of each register. A tile filters the list by its trade, and a second tap undoes that. */
export function TradeTiles({ counts }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const selectedTrade = useSelector((state) => state.directoryFilters.trade);
  return (
    <View style={styles.grid}>
      {TRADES.map((trade) => {
        const isSelected = trade === selectedTrade;
        const count = counts[trade] ?? 0;
        const name = t(`directory.trades.${trade}`);
        return (
          <Touchable
            key={trade}
            aria-label={joinDetails([name, t('directory.companyCount', { count })])}
            aria-selected={isSelected}
            onPress={() => dispatch(changeDirectoryFilters({ trade: isSelected ? null : trade }))}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <View style={styles.figureRow}>
              <AppText variant="title" isNumeric>
                {formatNumber(count)}
              </AppText>
              <View style={[styles.icon, isSelected && styles.selectedIcon]}>
                <Icon
                  name={TRADE_ICONS[trade]}
                  size={18}
                  color={isSelected ? colors.textOnDark : colors.accent}
                />
              </View>
            </View>
            <AppText variant="caption" weight="medium" color={colors.textSecondary}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    flexBasis: 150,
    gap: spacing.xs,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.tile,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.selected },
  figureRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  icon: { padding: spacing.sm, borderRadius: radii.field, backgroundColor: colors.selected },
  selectedIcon: { backgroundColor: colors.accent },
});
