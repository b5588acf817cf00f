import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { redlineColors } from '../../../constants/redline';
import { colors, spacing } from '../../../constants/theme';
import {
  isAmendedParagraph,
  selectSideSegments,
  separateLeadingSpaces,
  SIDES,
} from '../comparisonFormatting';

const MAX_INDENT = 4;

// A screen reader announces neither colour nor a line through text.
function describeSegments(t, segments) {
  return segments
    .map(({ type, text }) => (type === 'unchanged' ? text : t(`comparisons.spoken.${type}`, { text })))
    .join('');
}

function RedlineText({ paragraph: { segments, indent = 0, isHeading } }) {
  const { t } = useTranslation();
  if (segments.length === 0) return null;
  return (
    <AppText
      selectable
      weight={isHeading ? 'semibold' : 'regular'}
      aria-label={isAmendedParagraph({ segments }) ? describeSegments(t, segments) : undefined}
      style={[styles.text, { marginLeft: Math.min(indent, MAX_INDENT) * spacing.md }]}
    >
      {separateLeadingSpaces(segments).map(({ type, text }, index) =>
        type === 'unchanged' ? (
          text
        ) : (
          <Text key={index} style={styles[type]}>
            {text}
          </Text>
        ),
      )}
    </AppText>
  );
}

/** A paragraph with its additions and deletions, in one column or with each version in its own. */
export function RedlineParagraph({ paragraph, isSideBySide, isLast }) {
  const cellStyle = [styles.cell, isLast && styles.lastCell];
  if (!isSideBySide) {
    return (
      <View style={cellStyle}>
        <RedlineText paragraph={paragraph} />
      </View>
    );
  }
  return (
    <View style={styles.columns}>
      {SIDES.map((side) => (
        <View key={side} style={[cellStyle, styles.column, side === 'left' && styles.leftColumn]}>
          <RedlineText paragraph={{ ...paragraph, segments: selectSideSegments(paragraph.segments, side) }} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  lastCell: { paddingBottom: spacing.md },
  columns: { flexDirection: 'row' },
  column: { width: '50%' },
  leftColumn: { borderRightWidth: 1, borderRightColor: colors.border },
  text: { lineHeight: 25 },
  added: {
    color: redlineColors.added.text,
    backgroundColor: redlineColors.added.background,
    textDecorationLine: 'underline',
  },
  removed: {
    color: redlineColors.removed.text,
    backgroundColor: redlineColors.removed.background,
    textDecorationLine: 'line-through',
  },
});
