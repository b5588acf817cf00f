import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

const getItemId = (item) => item.id;

// New results replace a list; following a row that moved would scroll the first results out of view.
const NO_POSITION_TRACKING = { disabled: true };

// FlashList throws if a layout event arrives late, for an index that a shorter list no longer has. A cell
// therefore reports to its current handler, and not at all once unmounted.
function Cell({ index, onLayout, ...props }) {
  const onLayoutRef = useRef(null);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}

/** The list for anything that can be long. Rows are recycled, so they keep no state of their own. */
export function VirtualList(props) {
  return (
    <FlashList
      CellRendererComponent={Cell}
      keyExtractor={getItemId}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_POSITION_TRACKING}
      {...props}
    />
  );
}
