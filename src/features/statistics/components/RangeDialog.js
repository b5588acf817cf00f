import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { PeriodPairDialog } from './PeriodPairDialog';

export function RangeDialog({ periods, frequency, initialRange, onApply, onClose }) {
  const { t } = useTranslation();
  const [range, setRange] = useState(initialRange);

  function applyRange() {
    onClose();
    onApply(range);
  }

  return (
    <PeriodPairDialog
      title={t('statistics.range.title')}
      icon="calendar-outline"
      periods={periods}
      frequency={frequency}
      labels={{ from: t('statistics.range.from'), to: t('statistics.range.to') }}
      value={range}
      onChange={setRange}
      onClose={onClose}
      actions={
        <>
          <Button label={t('common.cancel')} onPress={onClose} />
          <Button variant="primary" label={t('statistics.range.apply')} onPress={applyRange} />
        </>
      }
    />
  );
}
