import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { OptionDialog } from '../../../components/OptionDialog';
import { colors } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatClauseTitle } from '../comparisonFormatting';

/** Previous, next and a list of all `changes`. `changeIndex` is -1 above the first. */
export function ChangeNavigator({ changes, changeIndex, onSelect }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const [isListOpen, setIsListOpen] = useState(false);
  const positionText =
    changeIndex < 0
      ? t('comparisons.changeCount', { count: changes.length })
      : t('comparisons.changePosition', { position: changeIndex + 1, total: changes.length });
  return (
    <View style={styles.navigator}>
      <IconButton
        icon="chevron-up"
        color={colors.text}
        label={t('comparisons.previousChange')}
        isDisabled={changeIndex <= 0}
        onPress={() => onSelect(changeIndex - 1)}
      />
      <IconButton
        icon="chevron-down"
        color={colors.text}
        label={t('comparisons.nextChange')}
        isDisabled={changeIndex === changes.length - 1}
        onPress={() => onSelect(changeIndex + 1)}
      />
      <Button
        variant="link"
        icon="list-outline"
        label={positionText}
        isDisabled={changes.length === 0}
        onPress={() => setIsListOpen(true)}
        style={styles.position}
      />
      {isListOpen && (
        <OptionDialog
          title={t('comparisons.allChanges')}
          icon="list-outline"
          options={changes.map((clause, index) => ({
            value: index,
            label: formatClauseTitle(formatter, clause),
            description: t(`comparisons.types.${clause.type}`),
          }))}
          value={changeIndex}
          onSelect={onSelect}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  navigator: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  position: { flexShrink: 1 },
});
