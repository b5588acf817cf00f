import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { BrandMark } from '../components/BrandMark';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { colors, radii, sizes, spacing } from '../constants/theme';

function RailItem({ tab, isActive, onPress }) {
  const { t } = useTranslation();
  const label = t(`common.tabs.${tab.name}`);
  const color = isActive ? colors.textOnDark : colors.railIcon;
  return (
    <View>
      <Touchable
        role="tab"
        aria-label={label}
        aria-selected={isActive}
        onPress={onPress}
        style={[styles.item, isActive && styles.activeItem]}
      >
        <Icon name={isActive ? tab.icon : `${tab.icon}-outline`} size={23} color={color} />
        <AppText
          variant="small"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={styles.label}
        >
          {label}
        </AppText>
      </Touchable>
      {isActive && <View style={styles.indicator} />}
    </View>
  );
}

/** The wide layout's navigation. It starts below the dark-lettered status bar, and scrolls on a phone. */
export function SideRail({ tabs, activeName, topInset, bottomInset, onSelect }) {
  const renderItem = (tab) => (
    <RailItem
      key={tab.name}
      tab={tab}
      isActive={tab.name === activeName}
      onPress={() => onSelect(tab.name)}
    />
  );
  return (
    <ScrollView
      role="tablist"
      showsVerticalScrollIndicator={false}
      style={[styles.rail, { marginTop: topInset }]}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.md }]}
    >
      <View style={styles.brand}>
        <BrandMark height={40} />
      </View>
      {tabs.filter((tab) => !tab.isAtRailFoot).map(renderItem)}
      <View style={styles.spacer} />
      {tabs.filter((tab) => tab.isAtRailFoot).map(renderItem)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: { flexGrow: 0, flexShrink: 0, width: sizes.railWidth, backgroundColor: colors.rail },
  content: { flexGrow: 1, gap: spacing.xs },
  brand: { alignItems: 'center', paddingTop: 20, paddingBottom: spacing.md },
  spacer: { flexGrow: 1 },
  item: {
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    marginHorizontal: 7,
    borderRadius: radii.dialog,
  },
  activeItem: { backgroundColor: colors.railActive },
  label: { fontSize: 11 },
  indicator: {
    position: 'absolute',
    top: spacing.md,
    bottom: spacing.md,
    width: sizes.selectionBar,
    borderTopRightRadius: 2,
    borderBottomRightRadius: 2,
    backgroundColor: colors.accent,
  },
});
