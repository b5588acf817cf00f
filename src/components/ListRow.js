import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../constants/theme';
import { useLayout } from '../hooks/useLayout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * A row of a list or a card. `children` follow the title and subtitle, and `trailing` ends the row;
 * both are part of its touch target. `actions` are controls of their own, beside that target.
 * `isSelected` shows only in a split view, where the selection is visible beside the list.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  iconColor = colors.accent,
  trailing,
  actions,
  hasChevron = false,
  isSelected = false,
  isLast = false,
  onPress,
  children,
  ...props
}) {
  const showsSelection = useLayout().isWide && isSelected;
  const Content = onPress ? Touchable : View;
  return (
    <View style={[styles.row, !isLast && styles.divided, showsSelection && styles.selected]}>
      <Content
        onPress={onPress}
        aria-selected={onPress && showsSelection}
        {...props}
        style={[styles.content, actions && styles.contentBeforeActions]}
      >
        {icon && <Icon name={icon} color={iconColor} />}
        <View style={styles.texts}>
          {Boolean(title) && <AppText weight="semibold">{title}</AppText>}
          {Boolean(subtitle) && (
            <AppText variant="caption" color={colors.textSecondary}>
              {subtitle}
            </AppText>
          )}
          {children}
        </View>
        {trailing}
        {hasChevron && <Icon name="chevron-forward" size={16} color={colors.iconMuted} />}
      </Content>
      {actions && <View style={styles.actions}>{actions}</View>}
      {showsSelection && <View style={styles.selectionBar} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  divided: { borderBottomWidth: 1, borderBottomColor: colors.border },
  selected: { backgroundColor: colors.selected },
  selectionBar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: sizes.selectionBar,
    backgroundColor: colors.accent,
  },
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  contentBeforeActions: { paddingRight: spacing.xs },
  texts: { flex: 1, gap: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
});
