import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ButtonRow } from '../../../components/Button';
import { DetailScreen } from '../../../components/DetailScreen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { VirtualList } from '../../../components/VirtualList';
import { colors, spacing } from '../../../constants/theme';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import { formatDocumentReference } from '../../../utils/citations';
import { joinDetails } from '../../../utils/formatting';
import { isChange } from '../comparisonFormatting';
import { buildComparisonRows } from '../comparisonRows';
import { ChangeNavigator } from './ChangeNavigator';
import { ComparisonRow } from './ComparisonRow';
import { ComparisonSummary } from './ComparisonSummary';

const getRowType = (row) => row.type;

// Undefined above the first change, so that the list starts at its summary.
function findTitleRowIndex(rows, changeIndex) {
  return changeIndex < 0 ? undefined : rows.findIndex((row) => row.changeIndex === changeIndex);
}

/** The screen of a comparison, saved or not. `actions` go in the header, and `mainAction` in the footer. */
export function ComparisonView({ comparison: { summary, diff }, statusText, actions, mainAction }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { isDetailWide, detailPadding } = useLayout();
  const { openScreen } = usePaneNavigation();
  const listRef = useRef(null);
  const [scope, setScope] = useState('changes');
  const [columnLayout, setColumnLayout] = useState('sideBySide');
  const [changeIndex, setChangeIndex] = useState(-1);
  const [initialChangeIndex, setInitialChangeIndex] = useState(-1);
  const changes = useMemo(() => diff.filter(isChange), [diff]);
  const rows = useMemo(() => buildComparisonRows(diff, scope === 'fullText'), [diff, scope]);
  const createOptions = (values) =>
    values.map((value) => ({ value, label: t(`comparisons.views.${value}`) }));

  function showChange(index) {
    setChangeIndex(index);
    listRef.current.scrollToIndex({ index: findTitleRowIndex(rows, index), animated: false });
  }

  function changeScope(newScope) {
    setInitialChangeIndex(changeIndex);
    setScope(newScope);
  }

  function trackScrollPosition({ nativeEvent }) {
    const firstVisibleRow = rows[listRef.current.getFirstVisibleIndex()];
    setChangeIndex(nativeEvent.contentOffset.y > 0 && firstVisibleRow ? firstVisibleRow.changeIndex : -1);
  }

  function openClause({ type, passageId }) {
    openScreen('Reader', { versionId: type === 'removed' ? summary.left.id : summary.right.id, passageId });
  }

  return (
    <DetailScreen
      title={formatter.localize(summary.right.title)}
      subtitle={joinDetails([formatDocumentReference(formatter, summary.right), statusText])}
      actions={actions}
      hasDivider={false}
      footer={
        <View
          style={[styles.footer, { paddingLeft: detailPadding - spacing.md, paddingRight: detailPadding }]}
        >
          <ChangeNavigator changes={changes} changeIndex={changeIndex} onSelect={showChange} />
          {mainAction}
        </View>
      }
    >
      <ButtonRow style={[styles.toolbar, { paddingHorizontal: detailPadding }]}>
        <SegmentedControl
          options={createOptions(['changes', 'fullText'])}
          value={scope}
          onChange={changeScope}
          style={!isDetailWide && styles.onlyControl}
        />
        {isDetailWide && (
          <SegmentedControl
            options={createOptions(['sideBySide', 'inline'])}
            value={columnLayout}
            onChange={setColumnLayout}
          />
        )}
      </ButtonRow>
      <VirtualList
        key={scope}
        ref={listRef}
        data={rows}
        getItemType={getRowType}
        initialScrollIndex={findTitleRowIndex(rows, initialChangeIndex)}
        onScrollEndDrag={trackScrollPosition}
        onMomentumScrollEnd={trackScrollPosition}
        contentContainerStyle={{ paddingHorizontal: detailPadding }}
        ListHeaderComponent={<ComparisonSummary summary={summary} hasChanges={changes.length > 0} />}
        ListFooterComponent={
          <AppText variant="caption" color={colors.textMuted} style={styles.disclaimer}>
            {t('comparisons.disclaimer')}
          </AppText>
        }
        renderItem={({ item: row }) => (
          <ComparisonRow
            row={row}
            isCurrent={row.changeIndex === changeIndex}
            isSideBySide={isDetailWide && columnLayout === 'sideBySide'}
            onOpenClause={openClause}
          />
        )}
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    justifyContent: 'space-between',
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  onlyControl: { flex: 1 },
  disclaimer: { paddingVertical: spacing.xl, textAlign: 'center' },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.footer,
  },
});
