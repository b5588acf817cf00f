import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { VirtualList } from '../../../../components/VirtualList';
import { sizes, spacing } from '../../../../constants/theme';
import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { useLayout } from '../../../../hooks/useLayout';
import { listBookmarkedPassageIds } from '../../../projects/bookmarkRepository';
import { useTargetScrolling } from '../../hooks/useTargetScrolling';
import { isLastRow } from '../../reader/readerRows';
import { createReaderMetrics } from './ReaderBlock';
import { ReaderRow } from './ReaderRow';

const getRowType = (row) => row.type;

// Rows above the viewport are measured as the user scrolls up to them, which must not move the text.
const POSITION_TRACKING = { disabled: false };

/** The text view. `selectionActions` are shown at the end of the selected passage. */
export function ReaderList({
  rows,
  location,
  terms,
  officialUrl,
  selectedPassageId,
  selectionActions,
  onSelect,
}) {
  const { detailWidth, detailPadding, isDetailWide } = useLayout();
  const { fontScale } = useWindowDimensions();
  const textScale = useSelector((state) => state.settings.readerTextScale);
  const bookmarkedIds = useDatabaseQuery(listBookmarkedPassageIds).data;
  const metrics = useMemo(() => createReaderMetrics(textScale, isDetailWide), [textScale, isDetailWide]);
  const width = Math.min(sizes.readingWidth, detailWidth - 2 * detailPadding);
  const scrollingProps = useTargetScrolling({
    target: location.target,
    layoutKey: useIsFocused() ? `${detailWidth} ${textScale} ${fontScale}` : null,
    onVisibleRangeChange: location.changeVisibleRange,
  });

  const renderRow = useCallback(
    ({ item: row }) => {
      const isSelected = row.passage.id === selectedPassageId;
      return (
        <ReaderRow
          row={row}
          terms={terms}
          metrics={metrics}
          width={width}
          officialUrl={officialUrl}
          isSelected={isSelected}
          isBookmarked={bookmarkedIds?.includes(row.passage.id)}
          onSelect={onSelect}
        >
          {isSelected && isLastRow(row) && selectionActions}
        </ReaderRow>
      );
    },
    [terms, metrics, width, officialUrl, selectedPassageId, selectionActions, bookmarkedIds, onSelect],
  );

  return (
    <VirtualList
      {...scrollingProps}
      testID="reader-text"
      data={rows}
      renderItem={renderRow}
      getItemType={getRowType}
      maintainVisibleContentPosition={POSITION_TRACKING}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 2 * spacing.xxl },
});
