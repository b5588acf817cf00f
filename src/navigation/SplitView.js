import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../constants/theme';
import { useLayout } from '../hooks/useLayout';

const CLOSING_DURATION_MS = 400;

// A closing screen has left the navigation state while it is still sliding out.
function useHasClosed(isOpen) {
  const [hasClosed, setHasClosed] = useState(!isOpen);
  if (isOpen && hasClosed) setHasClosed(false);
  useEffect(() => {
    if (isOpen) return undefined;
    const timer = setTimeout(() => setHasClosed(true), CLOSING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);
  return hasClosed;
}

/**
 * Wide: the list beside the detail pane. Narrow: the detail pane over the list, behind it until a
 * screen is opened. The tree is the same in both, so rotation keeps the selection and unsaved text.
 */
export function SplitView({ list, hasOpenScreen, children }) {
  const { isWide, listWidth } = useLayout();
  const bottomInset = useSafeAreaInsets().bottom;
  const isOverlaid = !isWide && Boolean(list);
  const isDetailHidden = isOverlaid && !hasOpenScreen;
  const hasClosed = useHasClosed(hasOpenScreen);
  return (
    <View style={[styles.container, isWide && { paddingBottom: bottomInset }]}>
      {list && (
        <View
          aria-hidden={isOverlaid && hasOpenScreen}
          style={[isWide && styles.dividedList, { width: listWidth }]}
        >
          {list}
        </View>
      )}
      <View
        aria-hidden={isDetailHidden}
        style={[
          isOverlaid ? StyleSheet.absoluteFill : styles.detail,
          isDetailHidden && styles.untouchable,
          isDetailHidden && hasClosed && styles.behindList,
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row', zIndex: 0, backgroundColor: colors.footer },
  dividedList: { borderRightWidth: 1, borderRightColor: colors.border },
  detail: { flex: 1, overflow: 'hidden' },
  untouchable: { pointerEvents: 'none' },
  behindList: { zIndex: -1 },
});
