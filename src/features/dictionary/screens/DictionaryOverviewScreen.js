import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DetailQueryView, DetailScreen, DetailScrollView } from '../../../components/DetailScreen';
import { FavouriteStar } from '../../../components/FavouriteStar';
import { Section } from '../../../components/Section';
import { Touchable } from '../../../components/Touchable';
import { colors, spacing } from '../../../constants/theme';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import { toLocalDate } from '../../../utils/formatting';
import { TermDefinition } from '../components/TermDefinition';
import { TermHeadwords } from '../components/TermHeadwords';
import { TermSourceFooter } from '../components/TermSourceFooter';
import { formatAlias, formatChinese } from '../termFormatting';
import { getDailyTerms } from '../termRepository';

function SiteWordCard({ term }) {
  const formatter = useFormatter();
  const { openScreen } = usePaneNavigation();
  const alias = term.aliases.find(({ kind }) => kind === 'site');
  return (
    <Card style={[styles.siteCard, useLayout().isDetailWide && styles.narrowSiteCard]}>
      <Touchable onPress={() => openScreen('Term', { termId: term.id })} style={styles.siteWord}>
        <AppText variant="heading">{formatAlias(formatter, alias)}</AppText>
        <AppText variant="caption" color={colors.textMuted}>
          {alias.reading}
        </AppText>
        <AppText variant="caption" weight="medium" color={colors.textSecondary} style={styles.meaning}>
          {term.en}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {formatChinese(formatter, term)}
        </AppText>
      </Touchable>
    </Card>
  );
}

export function DictionaryOverviewScreen() {
  const { t, formatDate } = useFormatter();
  const { openScreen } = usePaneNavigation();
  const [date] = useState(() => toLocalDate(new Date()));
  const query = useDatabaseQuery(getDailyTerms, [date]);
  return (
    <DetailQueryView query={query}>
      {({ featuredTerm, siteTerms }) => (
        <DetailScreen
          title={t('dictionary.termOfTheDay')}
          subtitle={formatDate(date)}
          actions={<FavouriteStar itemType="term" itemId={featuredTerm.id} />}
          footer={<TermSourceFooter term={featuredTerm} />}
        >
          <DetailScrollView>
            <View style={styles.featured}>
              <TermHeadwords term={featuredTerm} />
              <TermDefinition definition={featuredTerm.definition} />
              <Button
                icon="book-outline"
                label={t('dictionary.openEntry')}
                onPress={() => openScreen('Term', { termId: featuredTerm.id })}
                style={styles.openButton}
              />
            </View>
            <Section title={t('dictionary.siteWords')}>
              <View style={styles.siteCards}>
                {siteTerms.map((term) => (
                  <SiteWordCard key={term.id} term={term} />
                ))}
              </View>
            </Section>
            <Section title={t('dictionary.searchHelpTitle')}>
              <AppText color={colors.textSecondary}>{t('dictionary.searchHelp')}</AppText>
            </Section>
          </DetailScrollView>
        </DetailScreen>
      )}
    </DetailQueryView>
  );
}

const styles = StyleSheet.create({
  featured: { gap: spacing.sm },
  openButton: { alignSelf: 'flex-start', marginTop: spacing.sm },
  siteCards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  siteCard: { flexGrow: 1, flexBasis: '45%' },
  narrowSiteCard: { flexBasis: '30%' },
  siteWord: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  meaning: { marginTop: spacing.xs },
});
