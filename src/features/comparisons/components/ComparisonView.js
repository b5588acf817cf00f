import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '../../../components/Button';
import { DetailScreen } from '../../../components/DetailScreen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { colors, spacing } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import { formatDocumentReference } from '../../../utils/citations';
import { joinDetails } from '../../../utils/formatting';
import { isChange } from '../comparisonFormatting';
import { buildComparisonRows } from '../comparisonRows';
import { ChangeNavigator } from './ChangeNavigator';
import { ComparisonList } from './ComparisonList';

/** The screen of a comparison, saved or not. `actions` go in the header, and `mainAction` in the footer. */
export function ComparisonView({ comparison: { summary, diff }, statusText, actions, mainAction }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { isWide, isDetailWide, detailWidth, detailPadding } = useLayout();
  const listRef = useRef(null);
  const [scope, setScope] = useState('changes');
  const [columnLayout, setColumnLayout] = useState('sideBySide');
  const [changeIndex, setChangeIndex] = useState(-1);
  const canShowColumns = isWide || isDetailWide;
  const isSideBySide = canShowColumns && columnLayout === 'sideBySide';
  const changes = useMemo(() => diff.filter(isChange), [diff]);
  const rows = useMemo(() => buildComparisonRows(diff, scope === 'fullText'), [diff, scope]);
  const controlStyle = !isDetailWide && styles.stretchedControl;
  const createOptions = (values) =>
    values.map((value) => ({ value, label: t(`comparisons.views.${value}`) }));

  function showChange(index) {
    setChangeIndex(index);
    listRef.current.scrollToChange(index);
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
          onChange={setScope}
          style={controlStyle}
        />
        {canShowColumns && (
          <SegmentedControl
            options={createOptions(['sideBySide', 'inline'])}
            value={columnLayout}
            onChange={setColumnLayout}
            style={controlStyle}
          />
        )}
      </ButtonRow>
      {/* Each of these changes every row's height, so the list is mounted again at the current change. */}
      <ComparisonList
        key={`${scope} ${isSideBySide} ${detailWidth}`}
        ref={listRef}
        summary={summary}
        rows={rows}
        changeIndex={changeIndex}
        isSideBySide={isSideBySide}
        onScrollToChange={setChangeIndex}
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
  stretchedControl: { flexGrow: 1 },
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
