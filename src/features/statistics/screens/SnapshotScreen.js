import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button, ButtonRow } from '../../../components/Button';
import { DetailQueryView, DetailScreen } from '../../../components/DetailScreen';
import { SourceFooter } from '../../../components/SourceLine';
import { UnderlineTabs } from '../../../components/UnderlineTabs';
import { spacing } from '../../../constants/theme';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import { ExportButton } from '../components/ExportButton';
import { LatestFigure } from '../components/LatestFigure';
import { SeriesExplorer } from '../components/SeriesExplorer';
import { SnapshotChanges } from '../components/SnapshotChanges';
import { formatSeriesUnit } from '../seriesFormatting';
import { getSnapshotDetail } from '../snapshotChanges';
import { createSeriesWorkbook } from '../workbooks';

function SnapshotDetail({ snapshot }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { detailPadding } = useLayout();
  const { openScreen } = usePaneNavigation();
  const [activeTab, setActiveTab] = useState('frozen');
  const { series, currentSeries, hasNewerData, changes, taken } = snapshot;
  const seriesList = useMemo(() => [series], [series]);
  const tabs = [
    { value: 'frozen', label: t('statistics.snapshot.frozenTab') },
    { value: 'changes', label: t('statistics.snapshot.changesTab'), count: changes.length },
  ];

  const renderActions = (explorer) => (
    <ButtonRow>
      {currentSeries && (
        <Button
          icon="stats-chart-outline"
          label={t('statistics.snapshot.openCurrent')}
          onPress={() => openScreen('Series', { seriesId: series.id })}
        />
      )}
      <ExportButton createWorkbook={() => createSeriesWorkbook(formatter, explorer)} />
    </ButtonRow>
  );

  return (
    <DetailScreen
      title={formatter.localize(series.name)}
      subtitle={formatSeriesUnit(formatter, series)}
      hasDivider={false}
      footer={<SourceFooter parts={[formatter.formatSource(series)]} officialUrl={series.officialUrl} />}
    >
      <View style={[styles.status, { paddingHorizontal: detailPadding }]}>
        <ButtonRow>
          <Badge
            icon="camera-outline"
            label={t('statistics.snapshot.taken', { date: formatter.formatDateTime(taken) })}
          />
          {hasNewerData && <Badge tone="warning" icon="sync-outline" label={t('projects.newerData')} />}
        </ButtonRow>
        {hasNewerData && <UnderlineTabs options={tabs} value={activeTab} onChange={setActiveTab} />}
      </View>
      {hasNewerData && activeTab === 'changes' ? (
        <SnapshotChanges snapshot={snapshot} />
      ) : (
        <SeriesExplorer
          seriesList={seriesList}
          summary={<LatestFigure series={series} />}
          renderActions={renderActions}
        />
      )}
    </DetailScreen>
  );
}

export function SnapshotScreen({ route }) {
  const query = useDatabaseQuery(getSnapshotDetail, [route.params.snapshotId]);
  return (
    <DetailQueryView query={query}>{(snapshot) => <SnapshotDetail snapshot={snapshot} />}</DetailQueryView>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.xs, paddingBottom: spacing.md },
});
