import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, shadows, sizes, spacing } from '../../../constants/theme';
import { usePaneNavigation } from '../../../contexts/PaneContext';

export const MAP_HEADER_HEIGHT = spacing.md + sizes.touchTarget;

/** Floats over the map in a narrow layout, where the list is a screen of its own. */
export function MapHeader({ topInset, onOpenList, onAdd }) {
  const { t } = useTranslation();
  const { openTab } = usePaneNavigation();
  return (
    <View style={[styles.header, { top: topInset + spacing.md }]}>
      <Touchable aria-label={t('map.openList')} onPress={onOpenList} style={styles.search}>
        <Icon name="search-outline" size={19} color={colors.textMuted} />
        <AppText
          color={colors.textMuted}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.searchText}
        >
          {t('map.openList')}
        </AppText>
      </Touchable>
      <View style={styles.divider} />
      <IconButton icon="add-circle-outline" size={24} label={t('map.addLocation')} onPress={onAdd} />
      <IconButton
        icon="star-outline"
        label={t('common.tabs.Favourites')}
        onPress={() => openTab('Favourites')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  search: {
    flex: 1,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  searchText: { flex: 1 },
  divider: { width: 1, height: spacing.xl, backgroundColor: colors.border },
});
