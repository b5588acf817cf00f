import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { colors, spacing } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import { PeriodPickerDialog } from './PeriodPickerDialog';

const FIELDS = ['from', 'to'];

/**
 * A dialog with two period fields between its `header` and `children`. `value` and `labels` are each
 * `{from, to}`. The calendar takes the dialog's place while it is open.
 */
export function PeriodPairDialog({
  periods,
  frequency,
  labels,
  value,
  onChange,
  header,
  children,
  ...dialogProps
}) {
  const { formatDate } = useFormatter();
  const [editedField, setEditedField] = useState(null);

  function editField(field) {
    Keyboard.dismiss();
    setEditedField(field);
  }

  if (editedField) {
    return (
      <PeriodPickerDialog
        title={labels[editedField]}
        periods={periods}
        frequency={frequency}
        value={value[editedField]}
        onSelect={(period) => onChange({ ...value, [editedField]: period })}
        onClose={() => setEditedField(null)}
      />
    );
  }
  return (
    <Dialog {...dialogProps}>
      {header}
      <View style={styles.fields}>
        {FIELDS.map((field) => (
          <View key={field} style={styles.field}>
            <AppText variant="caption" weight="medium" color={colors.textSecondary}>
              {labels[field]}
            </AppText>
            <Button
              icon="calendar-outline"
              label={formatDate(value[field])}
              aria-label={`${labels[field]}: ${formatDate(value[field])}`}
              onPress={() => editField(field)}
              style={styles.button}
            />
          </View>
        ))}
      </View>
      {children}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  field: { flex: 1, gap: spacing.xs },
  button: { justifyContent: 'flex-start' },
});
