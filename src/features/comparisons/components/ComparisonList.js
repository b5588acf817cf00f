import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { VirtualList } from '../../../components/VirtualList';
import { colors, spacing } from '../../../constants/theme';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import { ComparisonRow } from './ComparisonRow';
import { ComparisonSummary } from './ComparisonSummary';

const getRowType = (row) => row.type;

/** Opens at the change `changeIndex`, or at the summary if that is -1. `ref` has `scrollToChange(index)`. */
export function ComparisonList({ ref, summary, rows, changeIndex, isSideBySide, onScrollToChange }) {
  const { t } = useFormatter();
  const { detailPadding } = useLayout();
  const { openScreen } = usePaneNavigation();
  const listRef = useRef(null);

  function scrollToChange(index) {
    const rowIndex = rows.findIndex((row) => row.changeIndex === index);
    listRef.current.scrollToIndex({ index: rowIndex, animated: false });
  }
  useImperativeHandle(ref, () => ({ scrollToChange }));

  // FlashList's initialScrollIndex can leave the rows after that one blank if their heights vary widely.
  function restoreScrollPosition() {
    if (changeIndex >= 0) scrollToChange(changeIndex);
  }

  function reportScrollPosition({ nativeEvent }) {
    const firstVisibleRow = rows[listRef.current.getFirstVisibleIndex()];
    onScrollToChange(nativeEvent.contentOffset.y > 0 && firstVisibleRow ? firstVisibleRow.changeIndex : -1);
  }

  function openClause({ type, passageId }) {
    openScreen('Reader', { versionId: type === 'removed' ? summary.left.id : summary.right.id, passageId });
  }

  return (
    <VirtualList
      ref={listRef}
      data={rows}
      getItemType={getRowType}
      onLoad={restoreScrollPosition}
      onScrollEndDrag={reportScrollPosition}
      onMomentumScrollEnd={reportScrollPosition}
      contentContainerStyle={{ paddingHorizontal: detailPadding }}
      ListHeaderComponent={<ComparisonSummary summary={summary} hasChanges={rows.at(-1)?.changeIndex >= 0} />}
      ListFooterComponent={
        <AppText variant="caption" color={colors.textMuted} style={styles.disclaimer}>
          {t('comparisons.disclaimer')}
        </AppText>
      }
      renderItem={({ item: row }) => (
        <ComparisonRow
          row={row}
          isCurrent={row.changeIndex === changeIndex}
          isSideBySide={isSideBySide}
          onOpenClause={openClause}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ disclaimer: { paddingVertical: spacing.xl, textAlign: 'center' } });
