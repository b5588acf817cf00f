import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { HighlightedText } from '../../../components/HighlightedText';
import { IconButton } from '../../../components/IconButton';
import { SourceLine } from '../../../components/SourceLine';
import { Touchable } from '../../../components/Touchable';
import { colors, sizes, spacing } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  formatDocumentName,
  formatPage,
  formatPassageTitle,
  formatVersionSource,
} from '../../../utils/citations';
import { PassageNumber } from './PassageNumber';

export function PassageCard({ passage, number, isSelected, onOpen, onBookmark }) {
  const formatter = useFormatter();
  const title = formatPassageTitle(formatter, passage);
  return (
    <Card style={isSelected && styles.selected}>
      <Touchable aria-selected={isSelected} onPress={onOpen} style={styles.content}>
        <View style={styles.titleRow}>
          <PassageNumber number={number} />
          <AppText weight="semibold" numberOfLines={3} style={styles.title}>
            {title}
          </AppText>
        </View>
        <HighlightedText text={passage.excerpt.text} highlights={passage.excerpt.highlights} />
        <View style={styles.source}>
          <SourceLine variant="small" weight="regular" parts={[formatDocumentName(formatter, passage)]} />
          <SourceLine
            variant="small"
            weight="regular"
            parts={[
              formatVersionSource(formatter, passage),
              formatPage(formatter, { page: passage.excerptPage }),
            ]}
          />
        </View>
      </Touchable>
      <IconButton
        icon="bookmark-outline"
        size={20}
        label={formatter.t('ask.bookmarkPassage', { title })}
        onPress={onBookmark}
        style={styles.bookmarkButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  selected: { borderColor: colors.accent, backgroundColor: colors.selected },
  content: { gap: 6, paddingHorizontal: 14, paddingVertical: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
  source: { gap: 2, paddingRight: sizes.touchTarget - spacing.md },
  bookmarkButton: { position: 'absolute', right: 2, bottom: spacing.sm },
});
