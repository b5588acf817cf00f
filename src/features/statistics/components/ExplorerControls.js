import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { OptionDialog } from '../../../components/OptionDialog';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { spacing } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import { listRangePresets } from '../periodRanges';
import { formatPeriodRange, formatViewMeasure } from '../seriesFormatting';
import { isChangeView } from '../seriesViews';
import { PeriodPickerDialog } from './PeriodPickerDialog';
import { RangeDialog } from './RangeDialog';

/** Range, view and display of an explorer (see useExplorer), with the dialogs that choose them. */
export function ExplorerControls({ explorer }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { isDetailWide } = useLayout();
  const [openDialog, setOpenDialog] = useState(null);
  const { seriesList, frequency, preset, range, view, basePeriod, changeChoices } = explorer;
  const closeDialog = () => setOpenDialog(null);
  const toOptions = (values, keyPrefix) =>
    values.map((value) => ({ value, label: t(`${keyPrefix}.${value}`) }));
  const formatMeasure = (measuredView) =>
    formatViewMeasure(formatter, seriesList[0], measuredView, basePeriod);

  function selectPreset(newPreset) {
    if (newPreset === 'custom') setOpenDialog('range');
    else changeChoices({ range: { preset: newPreset } });
  }

  return (
    <View>
      <View style={styles.row}>
        <SegmentedControl
          options={toOptions([...listRangePresets(frequency), 'custom'], 'statistics.presets')}
          value={preset}
          onChange={selectPreset}
          style={!isDetailWide && styles.fullWidth}
        />
        <Chip
          label={isChangeView(view) ? formatMeasure(view) : t(`statistics.views.${view}`)}
          trailingIcon="chevron-down"
          isSelected={view !== 'values'}
          onPress={() => setOpenDialog('view')}
        />
        <SegmentedControl
          options={toOptions(explorer.displays, 'statistics.displays')}
          value={explorer.display}
          onChange={(display) => changeChoices({ display })}
          style={styles.last}
        />
      </View>
      <View style={styles.row}>
        {preset === 'custom' && (
          <Chip
            icon="calendar-outline"
            label={formatPeriodRange(formatter, range)}
            trailingIcon="chevron-down"
            onPress={() => setOpenDialog('range')}
          />
        )}
        {view === 'rebased' && (
          <Chip
            label={formatMeasure(view)}
            trailingIcon="chevron-down"
            onPress={() => setOpenDialog('base')}
          />
        )}
      </View>
      {openDialog === 'view' && (
        <OptionDialog
          title={t('statistics.viewTitle')}
          icon="analytics-outline"
          options={toOptions(explorer.views, 'statistics.views')}
          value={view}
          onSelect={(newView) => changeChoices({ view: newView })}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'range' && (
        <RangeDialog
          periods={explorer.timeline.periods}
          frequency={frequency}
          initialRange={range}
          onApply={(newRange) => changeChoices({ range: { preset: 'custom', ...newRange } })}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'base' && (
        <PeriodPickerDialog
          title={t('statistics.baseTitle')}
          periods={explorer.basePeriods}
          frequency={frequency}
          value={basePeriod}
          onSelect={(period) => changeChoices({ basePeriod: period })}
          onClose={closeDialog}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  fullWidth: { width: '100%' },
  last: { marginLeft: 'auto' },
});
