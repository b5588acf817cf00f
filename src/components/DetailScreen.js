import { useNavigationState, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../constants/theme';
import { usePaneNavigation } from '../contexts/PaneContext';
import { useLayout } from '../hooks/useLayout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { QueryView } from './QueryView';

/**
 * The frame of a detail screen: a header with the back button, `title`, `subtitle` (text or an element)
 * and `actions`; the body; and a `footer`, usually a SourceFooter.
 */
export function DetailScreen({ title, subtitle, actions, footer, hasDivider = true, children }) {
  const { t } = useTranslation();
  const { detailPadding, isDetailWide } = useLayout();
  const { goBack } = usePaneNavigation();
  const { key } = useRoute();
  const hasBackButton = useNavigationState((state) => state.routes[0].key !== key);
  return (
    <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>
      <View
        style={[
          styles.header,
          hasDivider && styles.dividedHeader,
          isDetailWide && styles.wideHeader,
          {
            paddingLeft: hasBackButton ? spacing.xs : detailPadding,
            paddingRight: detailPadding - spacing.sm,
          },
        ]}
      >
        {hasBackButton && (
          <IconButton
            icon="chevron-back"
            size={24}
            color={colors.accent}
            label={t('common.back')}
            onPress={goBack}
          />
        )}
        <View style={styles.titles}>
          {Boolean(title) && (
            <AppText variant={isDetailWide ? 'title' : 'heading'} role="heading" numberOfLines={2}>
              {title}
            </AppText>
          )}
          {typeof subtitle === 'string' ? (
            <AppText variant="caption" color={colors.textMuted} numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : (
            subtitle
          )}
        </View>
        {actions}
      </View>
      <View style={styles.body}>{children}</View>
      {footer}
    </View>
  );
}

/** Renders `children(data)`, a DetailScreen, once the query has data, and a frame with its state until then. */
export function DetailQueryView({ query, children }) {
  if (query.isSuccess && query.data !== null) return children(query.data);
  return (
    <DetailScreen hasDivider={false}>
      <QueryView query={query} />
    </DetailScreen>
  );
}

/** A scrolling body of sections, no wider than is comfortable to read. */
export function DetailScrollView({ style, children, ...props }) {
  const { detailPadding } = useLayout();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.scrollContent, { paddingHorizontal: detailPadding }]}
    >
      <View style={[styles.column, style]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingVertical: 6 },
  wideHeader: { minHeight: 68 },
  dividedHeader: { borderBottomWidth: 1, borderBottomColor: colors.border },
  titles: { flex: 1, paddingRight: spacing.sm, paddingVertical: spacing.xs },
  body: { flex: 1 },
  scrollContent: { paddingTop: spacing.lg, paddingBottom: spacing.xxl },
  column: { width: '100%', maxWidth: sizes.readingWidth, alignSelf: 'center', gap: spacing.xl },
});
