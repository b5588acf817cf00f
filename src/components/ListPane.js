import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../constants/theme';
import { usePaneNavigation } from '../contexts/PaneContext';
import { useLayout } from '../hooks/useLayout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/**
 * The frame of a tab's list: a title with `actions`, fixed `controls` such as a search field, then the
 * body. In a narrow layout, which has no Favourites tab, the header's star opens Favourites.
 */
export function ListPane({ title, actions, controls, onBack, hasFavouritesButton = true, children }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { openTab } = usePaneNavigation();
  return (
    <View style={[styles.pane, { paddingTop: useSafeAreaInsets().top + spacing.md }]}>
      <View style={styles.titleRow}>
        {onBack && (
          <IconButton
            icon="chevron-back"
            size={24}
            color={colors.accent}
            label={t('common.back')}
            onPress={onBack}
            style={styles.backButton}
          />
        )}
        <AppText variant={isWide || onBack ? 'title' : 'largeTitle'} role="heading" style={styles.title}>
          {title}
        </AppText>
        {actions}
        {!isWide && hasFavouritesButton && (
          <IconButton
            icon="star-outline"
            label={t('common.tabs.Favourites')}
            onPress={() => openTab('Favourites')}
            style={styles.lastButton}
          />
        )}
      </View>
      {controls && <View style={styles.controls}>{controls}</View>}
      <View style={styles.body}>{children}</View>
    </View>
  );
}

/** The area of a list pane's rows: white on a phone, and the pane's own colour beside a detail pane. */
export function ListSurface({ children }) {
  return <View style={[styles.surface, !useLayout().isWide && styles.whiteSurface]}>{children}</View>;
}

/** Controls that belong to the body, such as the search field of one of several tabs. */
export function ListControls({ children }) {
  return <View style={styles.controls}>{children}</View>;
}

const styles = StyleSheet.create({
  pane: { flex: 1, backgroundColor: colors.listPane },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    marginBottom: spacing.sm,
  },
  title: { flex: 1 },
  backButton: { marginLeft: -spacing.md },
  lastButton: { marginRight: -spacing.sm },
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  body: { flex: 1 },
  surface: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border },
  whiteSurface: { backgroundColor: colors.surface },
});
