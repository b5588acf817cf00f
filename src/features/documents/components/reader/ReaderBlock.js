import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { HighlightedText } from '../../../../components/HighlightedText';
import { colors, spacing } from '../../../../constants/theme';
import { sliceHighlights } from '../../../../search/highlighting';

const MAX_INDENT = 4;

const scaleFont = (fontSize, lineHeight, textScale) => ({
  fontSize: fontSize * textScale,
  lineHeight: Math.round(lineHeight * textScale),
});

/** The text styles and widths of the reader at the user's text size. */
export function createReaderMetrics(textScale, isWide) {
  const bodySize = isWide ? 17 : 16;
  return {
    textScale,
    paragraph: scaleFont(bodySize, bodySize + 10, textScale),
    note: scaleFont(14, 22, textScale),
    part: scaleFont(isWide ? 21 : 19, 30, textScale),
    heading: scaleFont(isWide ? 19 : 17, 27, textScale),
    cell: scaleFont(14, 21, textScale),
    labelWidth: (isWide ? 36 : 30) * textScale,
    indentWidth: isWide ? 36 * textScale : 16,
  };
}

function BlockText({ block, highlights, start = 0, end = block.text.length, ...props }) {
  return (
    <HighlightedText
      text={block.text.slice(start, end)}
      highlights={sliceHighlights(highlights, block.offset + start, block.offset + end)}
      {...props}
    />
  );
}

/** `highlights` are those of the block's passage. */
export function HeadingBlock({ block, highlights, metrics }) {
  const isPart = block.indent === 0;
  const textProps = { weight: isPart ? 'bold' : 'semibold', style: isPart ? metrics.part : metrics.heading };
  return (
    <View style={[styles.heading, isPart && styles.part]}>
      <AppText role="heading" {...textProps}>
        {Boolean(block.label) && `${block.label} `}
        <BlockText block={block} highlights={highlights} {...textProps} />
      </AppText>
    </View>
  );
}

export function ParagraphBlock({ block, highlights, metrics }) {
  const isNote = block.type === 'note';
  const style = isNote ? metrics.note : metrics.paragraph;
  const textProps = { block, highlights, style, color: isNote ? colors.textSecondary : colors.text };
  return (
    <View
      style={[styles.paragraph, { paddingLeft: Math.min(block.indent, MAX_INDENT) * metrics.indentWidth }]}
    >
      {Boolean(block.label) && (
        <HighlightedText
          text={block.label}
          highlights={sliceHighlights(highlights, block.offset - block.label.length - 1, block.offset - 1)}
          color={colors.textSecondary}
          style={[style, styles.label, { minWidth: metrics.labelWidth }]}
        />
      )}
      <AppText style={[style, styles.text]}>
        {block.termLength > 0 && <BlockText {...textProps} end={block.termLength} weight="semibold" />}
        <BlockText {...textProps} start={block.termLength} />
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  part: {
    paddingTop: spacing.xl,
    marginBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  paragraph: { flexDirection: 'row', alignItems: 'flex-start', paddingVertical: spacing.xs },
  label: { maxWidth: '40%', paddingRight: 6 },
  text: { flex: 1 },
});
