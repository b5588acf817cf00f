import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Section } from '../../../components/Section';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../../constants/theme';
import { PassageNumber } from './PassageNumber';

function CitedItem({ passageNumbers, onOpenPassage, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.item}>
      <View style={styles.itemText}>{children}</View>
      <View style={styles.citations}>
        {passageNumbers.map((number) => (
          <Touchable
            key={number}
            role="link"
            aria-label={t('ask.explanation.openPassage', { number })}
            onPress={() => onOpenPassage(number)}
            style={styles.citation}
          >
            <PassageNumber number={number} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

function StepClause({ keyword, text }) {
  return (
    <AppText>
      <AppText weight="semibold">{keyword}</AppText> {text}
    </AppText>
  );
}

export function ExplanationCard({ explanation: { statements, nextSteps }, onOpenPassage }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Icon name="sparkles-outline" size={18} color={colors.accent} />
        <AppText weight="semibold" role="heading" aria-live="polite" style={styles.itemText}>
          {t('ask.explanation.title')}
        </AppText>
      </View>
      {statements.map(({ text, passageNumbers }, index) => (
        <CitedItem key={index} passageNumbers={passageNumbers} onOpenPassage={onOpenPassage}>
          <AppText>{text}</AppText>
        </CitedItem>
      ))}
      {nextSteps.length > 0 && (
        <Section title={t('ask.explanation.nextSteps')} style={styles.steps}>
          {nextSteps.map(({ condition, action, passageNumbers }, index) => (
            <CitedItem key={index} passageNumbers={passageNumbers} onOpenPassage={onOpenPassage}>
              <StepClause keyword={t('ask.explanation.if')} text={condition} />
              <StepClause keyword={t('ask.explanation.then')} text={action} />
            </CitedItem>
          ))}
        </Section>
      )}
      <AppText variant="caption" color={colors.textSecondary}>
        {t('ask.explanation.origin')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderColor: colors.accentBorder,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  item: { flexDirection: 'row', alignItems: 'center' },
  itemText: { flex: 1 },
  citations: { marginRight: -10 },
  citation: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.dialog,
  },
  steps: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
});
