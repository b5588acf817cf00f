import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { colors, spacing } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import { formatNumber } from '../../../utils/formatting';

const DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-\d{2}$/;

function formatFieldValue({ localize, formatDate }, value) {
  if (typeof value === 'number') return formatNumber(value);
  const text = localize(value);
  return DATE_PATTERN.test(text) ? formatDate(text) : text;
}

/** A source record with its fields. `ordinal` lets the reader check the list against its count. */
export function RecordCard({ record, ordinal, onOpenSource }) {
  const formatter = useFormatter();
  const { t, localize } = formatter;
  const { isDetailWide } = useLayout();
  const title = localize(record.title);
  return (
    <Card>
      <View style={styles.titleRow}>
        <Badge tone="info" label={String(ordinal)} />
        <AppText
          variant={isDetailWide ? 'body' : 'caption'}
          weight="semibold"
          selectable
          style={styles.title}
        >
          {title}
        </AppText>
        <IconButton
          role="link"
          icon="open-outline"
          size={20}
          color={colors.accent}
          label={t('statistics.records.openSource', { title })}
          onPress={() => onOpenSource(record.sourceRef)}
        />
      </View>
      <View style={styles.fields}>
        {record.fields.map(({ label, value }, index) => (
          <View key={index} accessible style={[styles.field, isDetailWide && styles.narrowField]}>
            <AppText variant="small" weight="regular" color={colors.textMuted}>
              {localize(label)}
            </AppText>
            <AppText variant="caption" selectable>
              {formatFieldValue(formatter, value)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingBottom: spacing.lg,
  },
  field: { width: '50%', paddingRight: spacing.md },
  narrowField: { width: '33.3%' },
});
