import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { TableHeader, TableRow } from '../../../components/DataTable';
import { DetailQueryView, DetailScreen } from '../../../components/DetailScreen';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { SourceFooter } from '../../../components/SourceLine';
import { Touchable } from '../../../components/Touchable';
import { VirtualList } from '../../../components/VirtualList';
import { colors, sizes, spacing } from '../../../constants/theme';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import { groupBy } from '../../../utils/collections';
import { formatNumber, MISSING_VALUE } from '../../../utils/formatting';
import { getSourceRevisions } from '../sourceRepository';

// In a narrower pane, four columns would break a six-digit value across lines.
const MIN_WIDTH_FOR_CHANGE_COLUMN = 400;

function createItems(revisions) {
  return [...groupBy(revisions, ({ seriesId }) => seriesId)].flatMap(([seriesId, seriesRevisions]) => [
    { id: seriesId, type: 'heading', revision: seriesRevisions[0] },
    ...seriesRevisions.map((revision, rowIndex) => ({
      id: `${seriesId} ${revision.period}`,
      type: 'row',
      revision,
      rowIndex,
      isLast: rowIndex === seriesRevisions.length - 1,
    })),
  ]);
}

function formatCells({ formatDate }, { period, oldValue, newValue, fractionDigitCount }) {
  const formatValue = (value) => (value === null ? MISSING_VALUE : formatNumber(value, fractionDigitCount));
  const change = oldValue === null || newValue === null ? null : newValue - oldValue;
  return [
    formatDate(period),
    formatValue(oldValue),
    formatValue(newValue),
    (change > 0 ? '+' : '') + formatValue(change),
  ];
}

function SeriesHeading({ revision, columns }) {
  const { localize } = useFormatter();
  const { openScreen } = usePaneNavigation();
  return (
    <>
      <Touchable onPress={() => openScreen('Series', { seriesId: revision.seriesId })} style={styles.heading}>
        <View style={styles.headingTexts}>
          <AppText weight="semibold">{localize(revision.name)}</AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {localize(revision.unitName)}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={16} color={colors.iconMuted} />
      </Touchable>
      <TableHeader columns={columns} />
    </>
  );
}

function RevisionList({ revisions }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { detailPadding, detailWidth } = useLayout();
  if (revisions.length === 0)
    return <EmptyState icon="checkmark-done-outline" title={t('sources.revisions.empty')} />;
  const columns = [
    { title: t('sources.revisions.period'), flex: 1.4 },
    { title: t('sources.revisions.oldValue'), isNumeric: true },
    { title: t('sources.revisions.newValue'), isNumeric: true },
  ];
  if (detailWidth >= MIN_WIDTH_FOR_CHANGE_COLUMN)
    columns.push({ title: t('sources.revisions.change'), isNumeric: true });
  const renderItem = ({ item: { type, revision, rowIndex, isLast } }) =>
    type === 'heading' ? (
      <SeriesHeading revision={revision} columns={columns} />
    ) : (
      <TableRow
        columns={columns}
        cells={formatCells(formatter, revision)}
        rowIndex={rowIndex}
        isLast={isLast}
      />
    );
  return (
    <VirtualList
      data={createItems(revisions)}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      contentContainerStyle={{ paddingHorizontal: detailPadding, paddingBottom: spacing.xxl }}
    />
  );
}

export function SourceRevisionsScreen({ route }) {
  const { t, localize, formatSource } = useFormatter();
  const query = useDatabaseQuery(getSourceRevisions, [route.params.sourceId]);
  return (
    <DetailQueryView query={query}>
      {(source) => (
        <DetailScreen
          title={t('sources.revisions.title')}
          subtitle={localize(source.name)}
          footer={<SourceFooter parts={[formatSource(source)]} officialUrl={source.url} />}
        >
          <RevisionList revisions={source.revisions} />
        </DetailScreen>
      )}
    </DetailQueryView>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.md,
    paddingVertical: spacing.sm,
  },
  headingTexts: { flex: 1 },
});
