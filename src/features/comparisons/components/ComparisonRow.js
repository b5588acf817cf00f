import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { changeStyles } from '../../../constants/redline';
import { colors, radii, sizes, spacing } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../utils/formatting';
import { formatClauseTitle, isChange } from '../comparisonFormatting';
import { RedlineParagraph } from './RedlineParagraph';

function TitleRow({ clause, isCurrent, onPress }) {
  const formatter = useFormatter();
  const title = formatClauseTitle(formatter, clause);
  const typeLabel = formatter.t(`comparisons.types.${clause.type}`);
  return (
    <Touchable
      aria-label={joinDetails([typeLabel, title])}
      accessibilityHint={formatter.t('comparisons.openClause')}
      aria-selected={isCurrent}
      onPress={onPress}
      style={[styles.title, isCurrent && styles.currentTitle]}
    >
      <AppText variant="caption" weight="semibold" style={styles.titleText}>
        {title}
      </AppText>
      <Badge label={typeLabel} {...changeStyles[clause.type]} />
      <Icon name="chevron-forward" size={16} color={colors.iconMuted} />
    </Touchable>
  );
}

function OmissionRow({ clauseCount, renumberedCount }) {
  const { t } = useFormatter();
  return (
    <View style={styles.omission}>
      <View style={styles.rule} />
      <AppText variant="small" color={colors.textMuted} style={styles.omissionText}>
        {joinDetails([
          t('comparisons.unchangedClauses', { count: clauseCount }),
          renumberedCount > 0 && t('comparisons.counts.renumbered', { clauseCount: renumberedCount }),
        ])}
      </AppText>
      <View style={styles.rule} />
    </View>
  );
}

/** One row of buildComparisonRows. The rows of a change together draw a card. */
export function ComparisonRow({ row, isCurrent, isSideBySide, onOpenClause }) {
  if (row.type === 'omission')
    return <OmissionRow clauseCount={row.clauseCount} renumberedCount={row.renumberedCount} />;
  if (row.type === 'title')
    return <TitleRow clause={row.clause} isCurrent={isCurrent} onPress={() => onOpenClause(row.clause)} />;
  const isInCard = isChange(row.clause);
  const cardStyle = [styles.card, isCurrent && styles.currentCard, row.isLast && styles.cardEnd];
  return (
    <View style={[styles.paragraph, isInCard && cardStyle]}>
      <RedlineParagraph
        paragraph={row.paragraph}
        isSideBySide={isSideBySide}
        isLast={isInCard && row.isLast}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.footer,
  },
  currentTitle: {
    borderColor: colors.accent,
    borderBottomColor: colors.accentBorder,
    backgroundColor: colors.selected,
  },
  titleText: { flex: 1 },
  paragraph: { borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.transparent },
  card: { borderColor: colors.border },
  currentCard: { borderColor: colors.accent },
  cardEnd: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  omission: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.md },
  omissionText: { flexShrink: 1, textAlign: 'center' },
  rule: { flexGrow: 1, height: 1, backgroundColor: colors.border },
});
