import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { HighlightedText } from '../../../components/HighlightedText';
import { ListRow } from '../../../components/ListRow';
import { SourceLine } from '../../../components/SourceLine';
import { colors, spacing } from '../../../constants/theme';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { findHighlights } from '../../../search/highlighting';
import { formatDocumentReference, formatPage, formatPassageTitle } from '../../../utils/citations';

/** `queryText` is what the reader's Find starts with. A cited provision has no words to find. */
export function getReaderParams({ passage, page, highlightTerms }, queryText) {
  return {
    versionId: passage.versionId,
    passageId: passage.id,
    page,
    highlightTerms,
    queryText: highlightTerms.length > 0 ? queryText : undefined,
  };
}

export const HitRow = memo(function HitRow({ hit, queryText, isSelected }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { openScreen } = usePaneNavigation();
  const { passage, snippet, page } = hit;
  const title = formatPassageTitle(formatter, { ...passage, page });
  const isProvisionHeading = passage.kind === 'heading' && Boolean(passage.provisionId);
  const sourceParts = [
    formatDocumentReference(formatter, passage),
    passage.versionLabel,
    formatter.formatDate(passage.issued ?? passage.importedAt),
    formatPage(formatter, hit),
  ];
  return (
    <ListRow isSelected={isSelected} onPress={() => openScreen('Reader', getReaderParams(hit, queryText))}>
      <HighlightedText
        weight="semibold"
        numberOfLines={3}
        text={title}
        highlights={findHighlights(title, hit.highlightTerms)}
      />
      {!isProvisionHeading && (
        <HighlightedText color={colors.textSecondary} {...snippet} style={styles.snippet} />
      )}
      <AppText variant="caption" weight="medium" color={colors.textSecondary} numberOfLines={2}>
        {formatter.localize(passage.title)}
      </AppText>
      <View style={styles.sourceRow}>
        <SourceLine parts={sourceParts} style={styles.source} />
        {passage.isNewest ? (
          <Badge label={t(`documents.groups.${passage.origin}`)} />
        ) : (
          <Badge tone="warning" label={t('documents.olderVersion')} />
        )}
      </View>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  snippet: { marginVertical: 2, fontSize: 14, lineHeight: 21 },
  sourceRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  source: { flex: 1 },
});
