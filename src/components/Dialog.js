import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, spacing } from '../constants/theme';
import { useBackHandler } from '../hooks/useBackHandler';
import { useLayout } from '../hooks/useLayout';
import { PaneContext, usePaneNavigation } from '../contexts/PaneContext';
import { useHideSnackbar } from '../contexts/SnackbarContext';
import { AppText } from './AppText';
import { ButtonRow } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const FADE_IN = FadeIn.duration(150);

/**
 * The one modal: centred in a wide layout, and a bottom sheet in a narrow one. Mount it to open it, and
 * only one at a time. `actions` are the footer's buttons. `body` is "padded" for a form, "rows" for rows
 * that run to the edges, or "list" for a tall body that holds its own VirtualList.
 */
export function Dialog({ title, icon, onClose, actions, body = 'padded', children }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const paneNavigation = usePaneNavigation();
  useBackHandler(true, onClose);

  // The message of an earlier action would cover the sheet's text or buttons.
  const hideSnackbar = useHideSnackbar();
  useEffect(() => hideSnackbar(), [hideSnackbar]);

  return (
    <Portal>
      <PaneContext value={paneNavigation}>
        <Animated.View
          entering={FADE_IN}
          aria-modal
          onAccessibilityEscape={onClose}
          style={[styles.overlay, isWide && styles.centredOverlay, { paddingTop: insets.top + spacing.xl }]}
        >
          <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
          <View
            role="dialog"
            aria-label={title}
            style={[
              styles.surface,
              isWide ? styles.centred : [styles.sheet, { paddingBottom: insets.bottom }],
              body === 'list' && styles.tall,
            ]}
          >
            <View style={styles.header}>
              {icon && <Icon name={icon} color={colors.text} />}
              <AppText variant="heading" role="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" color={colors.text} label={t('common.close')} onPress={onClose} />
            </View>
            {body === 'list' ? (
              <View style={styles.listBody}>{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                style={styles.body}
                contentContainerStyle={body === 'padded' && styles.paddedBody}
              >
                {children}
              </ScrollView>
            )}
            {actions && <ButtonRow style={styles.footer}>{actions}</ButtonRow>}
          </View>
        </Animated.View>
      </PaneContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  centredOverlay: { justifyContent: 'center', alignItems: 'center', padding: spacing.xl },
  surface: { flexShrink: 1, overflow: 'hidden', backgroundColor: colors.surface, boxShadow: shadows.dialog },
  centred: { width: 520, maxHeight: 720, borderRadius: radii.dialog },
  sheet: { borderTopLeftRadius: radii.tile, borderTopRightRadius: radii.tile },
  tall: { height: 680 },
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.footer,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  body: { flexGrow: 0 },
  paddedBody: { gap: spacing.lg, padding: spacing.lg },
  listBody: { flex: 1 },
  footer: {
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
