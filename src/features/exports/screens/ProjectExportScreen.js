import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { DetailQueryView, DetailScreen } from '../../../components/DetailScreen';
import { EmptyState } from '../../../components/EmptyState';
import { Section } from '../../../components/Section';
import { VirtualList } from '../../../components/VirtualList';
import { colors, spacing } from '../../../constants/theme';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useShowSnackbar } from '../../../contexts/SnackbarContext';
import { useAction } from '../../../hooks/useAction';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import { useTrackUsage } from '../../../hooks/useTrackUsage';
import { ExportItemRow } from '../components/ExportItemRow';
import { FormatPicker } from '../components/FormatPicker';
import { exportProject } from '../exportProject';
import { getProjectContents, ITEM_KINDS } from '../exportRepository';

const getRowType = (row) => (row.item ? 'item' : 'header');
const listItemIds = (contents, kinds = ITEM_KINDS) =>
  kinds.flatMap((kind) => contents[kind].map((item) => item.id));

function buildRows(contents) {
  return ITEM_KINDS.filter((kind) => contents[kind].length > 0).flatMap((kind) => [
    { id: kind, kind },
    ...contents[kind].map((item) => ({ id: item.id, kind, item })),
  ]);
}

function ExportFooter({ contents, itemIds, format }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const services = useServices();
  const showSnackbar = useShowSnackbar();
  const trackUsage = useTrackUsage();
  const { detailPadding } = useLayout();
  const abortControllerRef = useRef(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const [startExport, isExporting] = useAction(async () => {
    abortControllerRef.current = new AbortController();
    await exportProject(services, formatter, {
      contents,
      itemIds,
      format,
      signal: abortControllerRef.current.signal,
    });
    showSnackbar(t('exports.created'));
    trackUsage({ name: 'project_exported', format });
  });

  return (
    <View style={[styles.footer, { paddingHorizontal: detailPadding }]}>
      <AppText variant="caption" color={colors.textSecondary} aria-live="polite" style={styles.status}>
        {isExporting ? t('exports.preparing') : t('exports.selectedCount', { count: itemIds.size })}
      </AppText>
      {isExporting && (
        <Button label={t('common.cancel')} onPress={() => abortControllerRef.current.abort()} />
      )}
      <Button
        variant="primary"
        icon="share-outline"
        label={t('common.export')}
        isBusy={isExporting}
        isDisabled={itemIds.size === 0}
        onPress={startExport}
      />
    </View>
  );
}

function ExportForm({ contents, initialItemId }) {
  const { t } = useFormatter();
  const { detailPadding } = useLayout();
  const [format, setFormat] = useState('pdf');
  // Only the user's own choices are stored, so an item that loads or is deleted later needs no handling.
  const [choices, setChoices] = useState({});
  const isChecked = (id) => choices[id] ?? (!initialItemId || id === initialItemId);
  const itemIds = new Set(listItemIds(contents).filter(isChecked));

  function toggleItems(ids) {
    const isNowChecked = !ids.every(isChecked);
    setChoices({ ...choices, ...Object.fromEntries(ids.map((id) => [id, isNowChecked])) });
  }

  function renderRow({ item: { id, kind, item } }) {
    if (item)
      return (
        <ExportItemRow kind={kind} item={item} isChecked={isChecked(id)} onPress={() => toggleItems([id])} />
      );
    const sectionIds = listItemIds(contents, [kind]);
    const title = t(`exports.kinds.${kind}`);
    const label = t(sectionIds.every(isChecked) ? 'exports.selectNone' : 'exports.selectAll');
    const toggleButton = (
      <Button
        variant="link"
        label={label}
        aria-label={`${label}: ${title}`}
        onPress={() => toggleItems(sectionIds)}
      />
    );
    return <Section title={title} action={toggleButton} style={styles.sectionHeader} />;
  }

  return (
    <DetailScreen
      title={t('exports.title')}
      subtitle={contents.project.name}
      footer={<ExportFooter contents={contents} itemIds={itemIds} format={format} />}
    >
      <VirtualList
        data={buildRows(contents)}
        getItemType={getRowType}
        renderItem={renderRow}
        ListHeaderComponent={<FormatPicker value={format} onChange={setFormat} />}
        contentContainerStyle={{ paddingHorizontal: detailPadding, paddingVertical: spacing.lg }}
      />
    </DetailScreen>
  );
}

function NothingToExport({ project }) {
  const { t } = useFormatter();
  const { goBack } = usePaneNavigation();
  return (
    <DetailScreen title={t('exports.title')} subtitle={project.name}>
      <EmptyState icon="share-outline" title={t('exports.emptyTitle')} message={t('exports.emptyMessage')}>
        <Button variant="primary" label={t('exports.backToProject')} onPress={goBack} />
      </EmptyState>
    </DetailScreen>
  );
}

export function ProjectExportScreen({ route }) {
  const { projectId, itemId } = route.params;
  const contentsQuery = useDatabaseQuery(getProjectContents, [projectId]);
  return (
    <DetailQueryView query={contentsQuery}>
      {(contents) =>
        listItemIds(contents).length > 0 ? (
          <ExportForm contents={contents} initialItemId={itemId} />
        ) : (
          <NothingToExport project={contents.project} />
        )
      }
    </DetailQueryView>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { marginTop: spacing.md },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.footer,
  },
  status: { flex: 1 },
});
