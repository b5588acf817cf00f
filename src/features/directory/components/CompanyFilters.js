import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Chip, ChipRow } from '../../../components/Chip';
import { FilterChip } from '../../../components/FilterChip';
import { DISTRICT_NAMES } from '../../../constants/districts';
import { useFormatter } from '../../../hooks/useFormatter';
import { changeDirectoryFilters } from '../../../store/directoryFiltersSlice';
import { formatClasses } from '../companyFormatting';
import { MINOR_WORKS_CLASSES, TRADES } from '../trades';

function useFilter(name) {
  const dispatch = useDispatch();
  const value = useSelector((state) => state.directoryFilters[name]);
  return [value, (newValue) => dispatch(changeDirectoryFilters({ [name]: newValue }))];
}

function ChoiceFilter({ name, values, formatValue }) {
  const { t } = useFormatter();
  const [value, setValue] = useFilter(name);
  const options = values.map((option) => ({ value: option, label: formatValue(option) }));
  return (
    <FilterChip
      label={t(`directory.filters.${name}`)}
      title={t(`directory.filterTitles.${name}`)}
      options={[{ value: null, label: t('common.all') }, ...options]}
      value={value}
      onChange={setValue}
    />
  );
}

function ToggleFilter({ name, icon }) {
  const { t } = useFormatter();
  const [isOn, setIsOn] = useFilter(name);
  return (
    <Chip
      label={t(`directory.filters.${name}`)}
      icon={isOn ? icon : `${icon}-outline`}
      isSelected={isOn}
      onPress={() => setIsOn(!isOn)}
    />
  );
}

export const CompanyFilters = memo(function CompanyFilters() {
  const formatter = useFormatter();
  return (
    <ChipRow>
      <ChoiceFilter
        name="trade"
        values={TRADES}
        formatValue={(trade) => formatter.t(`directory.trades.${trade}`)}
      />
      <ChoiceFilter
        name="className"
        values={MINOR_WORKS_CLASSES}
        formatValue={(name) => formatClasses(formatter, [name])}
      />
      <ToggleFilter name="isFavourite" icon="star" />
      <ToggleFilter name="hasRecords" icon="people" />
      <ChoiceFilter
        name="district"
        values={Object.keys(DISTRICT_NAMES)}
        formatValue={(id) => formatter.localize(DISTRICT_NAMES[id])}
      />
    </ChipRow>
  );
});
