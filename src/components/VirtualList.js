import { FlashList } from '@shopify/flash-list';

const getItemId = (item) => item.id;

// New results replace a list; following a row that moved would scroll the first results out of view.
const NO_POSITION_TRACKING = { disabled: true };

/** The list for anything that can be long. Rows are recycled, so they keep no state of their own. */
export function VirtualList(props) {
  return (
    <FlashList
      keyExtractor={getItemId}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_POSITION_TRACKING}
      {...props}
    />
  );
}
