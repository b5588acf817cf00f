import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button, ButtonRow } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { colors, radii, spacing } from '../../../constants/theme';
import { useCopyText } from '../../../hooks/useCopyText';
import { useFormatter } from '../../../hooks/useFormatter';
import { PERIODS_PER_YEAR } from '../../../utils/periods';
import { adjustPrice, describeAdjustment, parseAmount } from '../priceAdjustment';
import { createTimeline, listBasePeriods } from '../seriesViews';
import { PeriodPairDialog } from './PeriodPairDialog';

// "1,2" is on its way to "1,250", and "HK$" to "HK$5".
const UNFINISHED_AMOUNT_PATTERN = /[,，]\d{0,2}$|^\D*$/;

function AdjustmentResult({ title, description: { result, change, workings } }) {
  return (
    <View aria-live="polite" style={styles.result}>
      <AppText variant="label" color={colors.textSecondary}>
        {title}
      </AppText>
      <ButtonRow>
        <AppText
          variant="largeTitle"
          isNumeric
          selectable
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.amount}
        >
          {result}
        </AppText>
        <Badge tone="info" label={change} />
      </ButtonRow>
      <AppText variant="caption" color={colors.textSecondary} selectable>
        {workings.join('\n')}
      </AppText>
    </View>
  );
}

/** Moves an amount from one period's prices to another's, by the ratio of the series' values. */
export function AdjustPriceDialog({ series, onClose }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const copyText = useCopyText();
  const periods = useMemo(() => listBasePeriods(createTimeline([series])), [series]);
  const [amountText, setAmountText] = useState('');
  const [isTyping, setIsTyping] = useState(false);
  const [range, setRange] = useState({
    from: periods.at(-1 - PERIODS_PER_YEAR[series.frequency]) ?? periods[0],
    to: periods.at(-1),
  });
  const { amount, error } = parseAmount(amountText);
  const description = error
    ? null
    : describeAdjustment(formatter, series, adjustPrice(series, amount, range));
  const showsError = error && error !== 'empty' && !(isTyping && UNFINISHED_AMOUNT_PATTERN.test(amountText));

  function changeAmountText(text) {
    setIsTyping(true);
    setAmountText(text);
  }

  return (
    <PeriodPairDialog
      title={t('statistics.adjustment.title')}
      icon="calculator-outline"
      periods={periods}
      frequency={series.frequency}
      labels={{ from: t('statistics.adjustment.from'), to: t('statistics.adjustment.to') }}
      value={range}
      onChange={setRange}
      onClose={onClose}
      header={
        <TextField
          label={t('statistics.adjustment.amount')}
          inputMode="decimal"
          returnKeyType="done"
          value={amountText}
          onChangeText={changeAmountText}
          onBlur={() => setIsTyping(false)}
          hint={!description && t('statistics.adjustment.hint', { name: formatter.localize(series.name) })}
          error={showsError && t(`statistics.adjustment.amountErrors.${error}`)}
        />
      }
      actions={
        <Button
          variant="primary"
          icon="copy-outline"
          label={t('statistics.adjustment.copy')}
          isDisabled={!description}
          onPress={() => copyText(description.workings.join('\n'))}
        />
      }
    >
      {description && (
        <AdjustmentResult
          title={t('statistics.adjustment.result', { period: formatter.formatDate(range.to) })}
          description={description}
        />
      )}
      <AppText variant="caption" color={colors.textMuted}>
        {t('statistics.adjustment.caution')}
      </AppText>
    </PeriodPairDialog>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 1 },
  result: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.selected,
  },
});
