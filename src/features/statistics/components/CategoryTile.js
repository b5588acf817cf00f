import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { categoryColors } from '../../../constants/statisticsColors';
import { colors, radii, spacing } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatSeriesNumber } from '../seriesFormatting';
import { Sparkline } from './Sparkline';

const PADDING = 12;
const ICON_SIZE = 38;

/** `category` is an item of listCategoryTiles. */
export function CategoryTile({ category: { id, icon, headline, isFallback }, width, onPress }) {
  const { t, localize, formatDate } = useFormatter();
  const { line, tint } = categoryColors[id];
  return (
    <Touchable onPress={onPress} style={[styles.tile, { width, borderTopColor: line }]}>
      <View style={styles.topRow}>
        <View style={[styles.icon, { backgroundColor: tint }]}>
          <Icon name={icon} color={line} />
        </View>
        {headline && (
          <Sparkline
            values={headline.trend}
            width={width - ICON_SIZE - 3 * PADDING - spacing.sm}
            height={30}
            color={line}
          />
        )}
      </View>
      <AppText weight="semibold" style={styles.name}>
        {t(`statistics.categories.${id}`)}
      </AppText>
      {headline ? (
        <>
          <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {formatSeriesNumber(headline, headline.lastValue)}
          </AppText>
          <AppText variant="small" weight="regular" color={colors.textSecondary}>
            {isFallback ? localize(headline.name) : t(`statistics.headlines.${id}`)}
          </AppText>
          <AppText variant="small" weight="regular" color={colors.textMuted}>
            {formatDate(headline.lastPeriod)}
          </AppText>
        </>
      ) : (
        <AppText variant="caption" color={colors.textMuted}>
          {t('statistics.noFiguresTitle')}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    padding: PADDING,
    borderWidth: 1,
    borderTopWidth: 3,
    borderColor: colors.border,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  topRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  icon: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  name: { minHeight: 42, marginTop: spacing.sm, marginBottom: spacing.xs, lineHeight: 21 },
});
