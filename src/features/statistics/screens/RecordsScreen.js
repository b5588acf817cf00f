import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { DetailQueryView, DetailScreen } from '../../../components/DetailScreen';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { SourceFooter } from '../../../components/SourceLine';
import { VirtualList } from '../../../components/VirtualList';
import { colors, spacing } from '../../../constants/theme';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import { useOfficialLink } from '../../../hooks/useOfficialLink';
import { listPeriods, shiftPeriod } from '../../../utils/periods';
import { ExportButton } from '../components/ExportButton';
import { PeriodPickerDialog } from '../components/PeriodPickerDialog';
import { RecordCard } from '../components/RecordCard';
import { getPeriodRecords } from '../seriesRepository';
import { createRecordsWorkbook } from '../workbooks';

// A bar can be narrower than a finger, so its neighbours are one tap away.
function PeriodStepper({ series: { frequency, firstPeriod, lastPeriod }, period, onChange }) {
  const { t, formatDate } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={t('statistics.records.previous')}
        isDisabled={period <= firstPeriod}
        onPress={() => onChange(shiftPeriod(period, frequency, -1))}
      />
      <Button icon="calendar-outline" label={formatDate(period)} onPress={() => setIsPickerOpen(true)} />
      <IconButton
        icon="chevron-forward"
        label={t('statistics.records.next')}
        isDisabled={period >= lastPeriod}
        onPress={() => onChange(shiftPeriod(period, frequency, 1))}
      />
      {isPickerOpen && (
        <PeriodPickerDialog
          title={t('statistics.records.choosePeriod')}
          periods={listPeriods({ from: firstPeriod, to: lastPeriod }, frequency)}
          frequency={frequency}
          value={period}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

function RecordsDetail({ periodRecords, onChangePeriod }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const paddingStyle = { paddingHorizontal: useLayout().detailPadding };
  const openOfficialLink = useOfficialLink();
  const { series, period, records } = periodRecords;
  return (
    <DetailScreen
      title={t('statistics.records.count', { count: records.length })}
      subtitle={formatter.localize(series.name)}
      hasDivider={false}
      footer={<SourceFooter parts={[formatter.formatSource(series)]} officialUrl={series.officialUrl} />}
    >
      <View style={[styles.toolbar, paddingStyle]}>
        <PeriodStepper series={series} period={period} onChange={onChangePeriod} />
        {records.length > 0 && (
          <ExportButton createWorkbook={() => createRecordsWorkbook(formatter, periodRecords)} />
        )}
      </View>
      {records.length === 0 ? (
        <EmptyState
          icon="list-outline"
          title={t('statistics.records.emptyTitle', { period: formatter.formatDate(period) })}
          message={t('statistics.records.emptyMessage')}
        />
      ) : (
        <VirtualList
          key={period}
          data={records}
          contentContainerStyle={styles.list}
          renderItem={({ item, index }) => (
            <View style={[styles.row, paddingStyle]}>
              <RecordCard record={item} ordinal={index + 1} onOpenSource={openOfficialLink} />
            </View>
          )}
        />
      )}
    </DetailScreen>
  );
}

/** The records behind one period of a count series. */
export function RecordsScreen({ route }) {
  const [period, setPeriod] = useState(route.params.period);
  const query = useDatabaseQuery(getPeriodRecords, [route.params.seriesId, period], {
    keepsPreviousData: true,
  });
  return (
    <DetailQueryView query={query}>
      {(periodRecords) => <RecordsDetail periodRecords={periodRecords} onChangePeriod={setPeriod} />}
    </DetailQueryView>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  stepper: { flexDirection: 'row', alignItems: 'center', marginLeft: -spacing.md },
  list: { paddingBottom: spacing.xl },
  row: { paddingTop: spacing.md },
});
