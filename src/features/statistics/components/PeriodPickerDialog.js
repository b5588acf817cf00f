import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Dialog } from '../../../components/Dialog';
import { OptionDialog } from '../../../components/OptionDialog';
import { ListSectionHeader } from '../../../components/Section';
import { Touchable } from '../../../components/Touchable';
import { VirtualList } from '../../../components/VirtualList';
import { colors, radii, sizes, spacing } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import { groupBy } from '../../../utils/collections';
import { listPeriods, PERIODS_PER_YEAR, toPeriod } from '../../../utils/periods';

const ICON = 'calendar-outline';

function YearGrid({ year, frequency, availablePeriods, value, onSelect }) {
  const { formatDate } = useFormatter();
  const firstIndex = Number(year) * PERIODS_PER_YEAR[frequency];
  const [from, to] = [0, PERIODS_PER_YEAR[frequency] - 1].map((offset) =>
    toPeriod(firstIndex + offset, frequency),
  );
  const yearText = formatDate(year);
  return (
    <View>
      <ListSectionHeader title={yearText} />
      <View style={styles.grid}>
        {listPeriods({ from, to }, frequency).map((period, index) => {
          const isChecked = period === value;
          const isAvailable = availablePeriods.includes(period);
          return (
            <Touchable
              key={index}
              role="radio"
              aria-label={formatDate(period)}
              aria-checked={isChecked}
              disabled={!isAvailable}
              onPress={() => onSelect(period)}
              style={[
                styles.cell,
                styles[frequency],
                isChecked && styles.checked,
                !isAvailable && styles.disabled,
              ]}
            >
              <AppText
                weight={isChecked ? 'semibold' : 'regular'}
                color={isChecked ? colors.textOnDark : colors.text}
              >
                {formatDate(period).replace(yearText, '').trim()}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

/** A calendar of `periods`, newest year first. It closes, then reports the choice. */
export function PeriodPickerDialog({ title, periods, frequency, value, onSelect, onClose }) {
  const { formatDate } = useFormatter();
  const years = useMemo(
    () =>
      [...groupBy(periods, (period) => period.slice(0, 4))]
        .map(([id, availablePeriods]) => ({ id, availablePeriods }))
        .reverse(),
    [periods],
  );

  function selectPeriod(period) {
    onClose();
    onSelect(period);
  }

  if (frequency === 'annual') {
    const options = years.map(({ id }) => ({ value: id, label: formatDate(id) }));
    return <OptionDialog icon={ICON} {...{ title, options, value, onSelect, onClose }} />;
  }
  return (
    <Dialog title={title} icon={ICON} body="list" onClose={onClose}>
      <VirtualList
        data={years}
        initialScrollIndex={Math.max(0, years.findIndex(({ id }) => value.startsWith(id)) - 1)}
        renderItem={({ item: { id, availablePeriods } }) => (
          <YearGrid year={id} {...{ frequency, availablePeriods, value }} onSelect={selectPeriod} />
        )}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  cell: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  monthly: { width: '16.6%' },
  quarterly: { width: '25%' },
  checked: { backgroundColor: colors.accent },
  disabled: { opacity: 0.3 },
});
