import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { SourceLine } from '../../../components/SourceLine';
import { Touchable } from '../../../components/Touchable';
import { colors, sizes, spacing } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import { ITEM_DESCRIBERS } from '../report/describeItems';

export function ExportItemRow({ kind, item, isChecked, onPress }) {
  const { title, details } = ITEM_DESCRIBERS[kind](useFormatter(), item);
  // The title usually has the location already, and the report has the date of saving.
  const { location, saved, compared, ...shownDetails } = details;
  const detailTexts = Object.values(shownDetails);
  const sourceLines = kind === 'comparisons' ? detailTexts.map((text) => [text]) : [detailTexts];
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onPress} style={styles.row}>
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={24}
        color={isChecked ? colors.accent : colors.textMuted}
      />
      <View style={styles.texts}>
        <AppText weight="semibold">{title}</AppText>
        {kind === 'notes' && <AppText numberOfLines={2}>{item.body}</AppText>}
        {sourceLines.map((parts, index) => (
          <SourceLine key={index} parts={parts} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  texts: { flex: 1, gap: 1 },
});
