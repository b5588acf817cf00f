import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { colors, spacing } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import { formatChinese, listAliasGroups } from '../termFormatting';

/** Both headwords, over the term's other names. */
export function TermHeadwords({ term }) {
  const formatter = useFormatter();
  const variant = useLayout().isDetailWide ? 'display' : 'largeTitle';
  return (
    <View style={styles.container}>
      <View style={styles.wrappingRow}>
        <AppText selectable variant={variant} role="heading" style={styles.text}>
          {term.en}
        </AppText>
        <AppText selectable variant={variant} color={colors.accent} style={styles.text}>
          {formatChinese(formatter, term)}
        </AppText>
      </View>
      <View style={styles.wrappingRow}>
        {listAliasGroups(formatter, term).map(({ kind, label, text }) => (
          <AppText key={kind} selectable color={colors.textMuted} style={styles.text}>
            {`${label} `}
            <AppText weight="medium" color={colors.textSecondary}>
              {text}
            </AppText>
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.lg },
  text: { flexShrink: 1 },
});
