import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

// Leaves part of the previous tab in view, which shows that the row scrolls.
const SCROLL_MARGIN = 96;
// Less overflow than this hides no whole tab.
const MIN_HIDDEN_WIDTH = 24;
const SCROLL_EVENT_INTERVAL_MS = 16;

/** Each of `options` is `{value, label, count}`; a count of zero is not shown. */
export function UnderlineTabs({ options, value, onChange }) {
  const { t } = useTranslation();
  const scrollViewRef = useRef(null);
  const [tabOffsets, setTabOffsets] = useState({});
  const [rowWidth, setRowWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const endOffset = contentWidth - rowWidth;
  const selectedOffset = tabOffsets[value] ?? 0;
  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset, rowWidth]);

  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.x)}
        onContentSizeChange={(width) => setContentWidth(width)}
        contentContainerStyle={styles.tabs}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-label={option.label}
              aria-selected={isSelected}
              onLayout={({ nativeEvent: { layout } }) =>
                setTabOffsets((offsets) => ({ ...offsets, [option.value]: layout.x }))
              }
              onPress={() => onChange(option.value)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <AppText
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? colors.text : colors.textMuted}
              >
                {option.label}
              </AppText>
              {option.count > 0 && (
                <AppText variant="small" isNumeric color={isSelected ? colors.accent : colors.textMuted}>
                  {option.count}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </ScrollView>
      {endOffset - scrollOffset > MIN_HIDDEN_WIDTH && (
        <IconButton
          icon="chevron-forward"
          size={18}
          label={t('common.moreTabs')}
          onPress={() => scrollViewRef.current.scrollTo({ x: endOffset })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  tabs: { gap: 20 },
  tab: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selectedTab: { borderBottomColor: colors.accent },
});
