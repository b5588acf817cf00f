import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Badge } from '../../../components/Badge';
import { Chip, ChipGroup } from '../../../components/Chip';
import { DetailQueryView, DetailScreen, DetailScrollView } from '../../../components/DetailScreen';
import { FavouriteStar } from '../../../components/FavouriteStar';
import { IconButton } from '../../../components/IconButton';
import { Section } from '../../../components/Section';
import { SourceLine } from '../../../components/SourceLine';
import { spacing } from '../../../constants/theme';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useCopyText } from '../../../hooks/useCopyText';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { addRecentItem } from '../../../store/historySlice';
import { Pronunciations } from '../components/Pronunciations';
import { TermDefinition } from '../components/TermDefinition';
import { TermHeadwords } from '../components/TermHeadwords';
import { StatutoryDefinitions, TermUsages } from '../components/TermPassages';
import { TermSourceFooter } from '../components/TermSourceFooter';
import { formatDiscipline, formatHeadwords, formatTermForCopying } from '../termFormatting';
import { getTermDetails } from '../termRepository';

function RelatedTerms({ terms }) {
  const formatter = useFormatter();
  const { openScreen } = usePaneNavigation();
  if (terms.length === 0) return null;
  return (
    <Section title={formatter.t('dictionary.relatedTerms')}>
      <ChipGroup>
        {terms.map((term) => (
          <Chip
            key={term.id}
            label={formatHeadwords(formatter, term)}
            onPress={() => openScreen('Term', { termId: term.id })}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

function TermDetails({ term }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const dispatch = useDispatch();
  const copyText = useCopyText();

  useEffect(() => {
    dispatch(addRecentItem({ listName: 'termIds', item: term.id }));
  }, [dispatch, term.id]);

  return (
    <DetailScreen
      hasDivider={false}
      subtitle={
        <Badge tone="info" label={formatDiscipline(formatter, term.discipline)} style={styles.discipline} />
      }
      actions={
        <>
          <IconButton
            icon="copy-outline"
            label={t('common.copy')}
            onPress={() => copyText(formatTermForCopying(formatter, term))}
          />
          <FavouriteStar itemType="term" itemId={term.id} />
        </>
      }
      footer={<TermSourceFooter term={term} />}
    >
      <DetailScrollView style={styles.column}>
        <View style={styles.summary}>
          <TermHeadwords term={term} />
          <Pronunciations term={term} />
        </View>
        {term.definition && (
          <Section title={t('dictionary.definition')}>
            <TermDefinition definition={term.definition} />
            {term.chapter && term.statutoryDefinitions.length === 0 && (
              <SourceLine parts={[t('dictionary.statutoryChinese', { chapter: term.chapter })]} />
            )}
          </Section>
        )}
        <StatutoryDefinitions term={term} />
        <RelatedTerms terms={term.relatedTerms} />
        <TermUsages term={term} />
      </DetailScrollView>
    </DetailScreen>
  );
}

export function TermScreen({ route }) {
  const query = useDatabaseQuery(getTermDetails, [route.params.termId]);
  return <DetailQueryView query={query}>{(term) => <TermDetails term={term} />}</DetailQueryView>;
}

const styles = StyleSheet.create({
  discipline: { alignSelf: 'flex-start' },
  // The header has no title, so the headword follows it directly.
  column: { marginTop: -spacing.lg },
  summary: { gap: spacing.lg },
});
