import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { FavouriteMark } from '../../../components/FavouriteStar';
import { HighlightedText } from '../../../components/HighlightedText';
import { ListRow } from '../../../components/ListRow';
import { colors, spacing } from '../../../constants/theme';
import { usePaneNavigation, useSelectedParams } from '../../../contexts/PaneContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { findNameHighlights } from '../nameHighlighting';
import { formatChinese, formatDiscipline, formatHeadwords } from '../termFormatting';

/** `queryText` is set for a search result, whose `matchedKind` says which name matched. */
export function TermRow({ term, queryText = '', hasDiscipline = true }) {
  const formatter = useFormatter();
  const { openScreen } = usePaneNavigation();
  const { id, en, discipline, matchedKind = 'headword', matchedText } = term;
  const chinese = formatChinese(formatter, term);
  const aliasLabel = matchedKind === 'headword' ? null : formatter.t(`dictionary.nameKinds.${matchedKind}`);
  const findHighlights = (text, options) => (queryText ? findNameHighlights(text, queryText, options) : []);
  const headwords = formatHeadwords(formatter, term);
  return (
    <ListRow
      aria-label={aliasLabel ? `${headwords}, ${aliasLabel} ${matchedText}` : headwords}
      isSelected={useSelectedParams('Term')?.termId === id}
      onPress={() => openScreen('Term', { termId: id })}
      trailing={
        <View style={styles.trailing}>
          <FavouriteMark itemType="term" itemId={id} />
          {hasDiscipline && <Badge label={formatDiscipline(formatter, discipline)} style={styles.badge} />}
        </View>
      }
    >
      <HighlightedText weight="semibold" text={en} highlights={findHighlights(en)} />
      <HighlightedText color={colors.textSecondary} text={chinese} highlights={findHighlights(chinese)} />
      {aliasLabel && (
        <AppText variant="caption" color={colors.textSecondary}>
          {`${aliasLabel} `}
          <HighlightedText
            variant="caption"
            weight="medium"
            text={matchedText}
            highlights={findHighlights(matchedText, { isReading: matchedKind === 'reading' })}
          />
        </AppText>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  trailing: { maxWidth: '54%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  badge: { flexShrink: 1 },
});
