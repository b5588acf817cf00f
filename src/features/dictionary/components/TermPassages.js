import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { HighlightedText } from '../../../components/HighlightedText';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { SourceLine } from '../../../components/SourceLine';
import { spacing } from '../../../constants/theme';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { createSnippet, findHighlights } from '../../../search/highlighting';
import {
  formatDocumentName,
  formatPassageTitle,
  formatProvision,
  formatVersion,
} from '../../../utils/citations';
import { useDocumentSearch } from '../hooks/useDocumentSearch';
import { listHeadwordQueryTerms, listTermUsages } from '../termUsage';

const COLLAPSED_DEFINITION_COUNT = 2;
const DEFINITION_LINE_COUNT = 6;
const SNIPPET_LENGTHS = { en: 150, chinese: 70 };

function PassageRow({ passage, term, title, isLast, children }) {
  const formatter = useFormatter();
  const { openScreen } = usePaneNavigation();
  const { versionId, id: passageId } = passage;
  return (
    <ListRow
      hasChevron
      title={title}
      isLast={isLast}
      onPress={() =>
        openScreen('Reader', { versionId, passageId, highlightTerms: listHeadwordQueryTerms(term) })
      }
    >
      <View style={styles.excerpt}>{children}</View>
      <SourceLine parts={[formatDocumentName(formatter, passage), formatVersion(formatter, passage)]} />
    </ListRow>
  );
}

function DefinitionCard({ definition: { passages, isOtherSense }, term }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const orderedPassages = formatter.language === 'en' ? passages : passages.toReversed();
  const formatTitle = (passage) =>
    t('dictionary.definedIn', { chapter: passage.chapter, provision: formatProvision(formatter, passage) });
  return (
    <Card>
      {orderedPassages.map((passage, index) => (
        <PassageRow
          key={passage.id}
          passage={passage}
          term={term}
          title={index === 0 && formatTitle(passage)}
          isLast={index === passages.length - 1}
        >
          {isOtherSense && index === 0 && (
            <Badge tone="warning" label={t('dictionary.otherSense')} style={styles.badge} />
          )}
          <AppText numberOfLines={DEFINITION_LINE_COUNT}>{passage.text}</AppText>
        </PassageRow>
      ))}
    </Card>
  );
}

/** Each chapter's own definition of the term, in the languages that the library has it in. */
export function StatutoryDefinitions({ term }) {
  const { t } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const definitions = term.statutoryDefinitions;
  if (definitions.length === 0) return null;
  const visibleDefinitions = isExpanded ? definitions : definitions.slice(0, COLLAPSED_DEFINITION_COUNT);
  return (
    <Section title={t('dictionary.statutoryDefinitions')}>
      {visibleDefinitions.map((definition) => (
        <DefinitionCard key={definition.id} definition={definition} term={term} />
      ))}
      {visibleDefinitions.length < definitions.length && (
        <Button
          variant="link"
          label={t('dictionary.showAll', { total: definitions.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

/** Passages of the included and imported documents that use the term. */
export function TermUsages({ term }) {
  const formatter = useFormatter();
  const { t, language } = formatter;
  const searchDocuments = useDocumentSearch();
  const { data: passages = [] } = useDatabaseQuery(listTermUsages, [term.id, language]);
  if (passages.length === 0) return null;
  const headword = passages[0].language === 'en' ? term.en : term.zhHant;

  function renderUsage(passage) {
    const highlights = findHighlights(passage.text, listHeadwordQueryTerms(term));
    const snippetLength = SNIPPET_LENGTHS[passage.language] ?? SNIPPET_LENGTHS.chinese;
    return (
      <PassageRow
        key={passage.id}
        passage={passage}
        term={term}
        title={formatPassageTitle(formatter, passage)}
      >
        <HighlightedText {...createSnippet(passage.text, highlights, snippetLength)} />
      </PassageRow>
    );
  }

  return (
    <Section title={t('dictionary.inDocuments')}>
      <Card>
        {passages.map(renderUsage)}
        <ListRow
          isLast
          hasChevron
          icon="search-outline"
          subtitle={t('dictionary.searchDocumentsFor', { text: headword })}
          onPress={() => searchDocuments(headword.includes(' ') ? `"${headword}"` : headword)}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  excerpt: { gap: spacing.xs, paddingVertical: 2 },
  badge: { alignSelf: 'flex-start' },
});
