import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { colors, radii, sizes, spacing } from '../constants/theme';
import { useLayout } from '../hooks/useLayout';

// Six targets of 44 and the longest label. A wider bar spends a little of the rest on its margins.
const MIN_CONTENT_WIDTH = 358;

function useIsKeyboardVisible() {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}

/** The narrow layout's bar: seven icons, the active one labelled. It gives way to the keyboard. */
export function TabBar({ tabs, activeName, bottomInset, onSelect }) {
  const { t } = useTranslation();
  const margin = Math.min(spacing.sm, Math.max(0, (useLayout().listWidth - MIN_CONTENT_WIDTH) / 2));
  if (useIsKeyboardVisible()) return null;
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingHorizontal: margin, paddingBottom: Math.max(bottomInset, spacing.sm) }]}
    >
      {tabs
        .filter((tab) => !tab.isRailOnly)
        .map(({ name, icon }) => {
          const isActive = name === activeName;
          const label = t(`common.tabs.${name}`);
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isActive}
              onPress={() => onSelect(name)}
              style={[styles.tab, isActive && styles.activeTab]}
            >
              <Icon
                name={isActive ? icon : `${icon}-outline`}
                size={isActive ? 18 : 22}
                color={isActive ? colors.textOnDark : colors.railIcon}
              />
              {isActive && (
                <AppText
                  variant="small"
                  weight="semibold"
                  color={colors.textOnDark}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.1}
                  style={styles.label}
                >
                  {label}
                </AppText>
              )}
            </Touchable>
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    backgroundColor: colors.rail,
  },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.dialog,
  },
  activeTab: {
    flexShrink: 1,
    flexDirection: 'row',
    gap: 3,
    paddingHorizontal: 3,
    backgroundColor: colors.accent,
  },
  label: { flexShrink: 1, fontSize: 11, lineHeight: 15 },
});
