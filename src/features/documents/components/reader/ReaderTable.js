import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { HighlightedText } from '../../../../components/HighlightedText';
import { colors, spacing } from '../../../../constants/theme';
import { sliceHighlights } from '../../../../search/highlighting';

const CHARACTER_WIDTH = 8;
const CELL_PADDING = 2 * spacing.sm + 2;
const MAX_UNWRAPPED_LENGTH = 13;
const MAX_WEIGHED_LENGTH = 80;

// A column is at least as wide as a long word; those with longer text share the rest of the width.
function createColumnStyle(length, textScale) {
  const minWidth = Math.min(length, MAX_UNWRAPPED_LENGTH) * CHARACTER_WIDTH * textScale + CELL_PADDING;
  return { flexBasis: minWidth, flexGrow: Math.min(length, MAX_WEIGHED_LENGTH) };
}

function listCells(block) {
  let nextOffset = block.offset;
  return block.text.split('\t').map((text) => {
    const offset = nextOffset;
    nextOffset += text.length + 1;
    return { text, offset };
  });
}

/** A table that scrolls sideways where its columns do not fit in `width`. */
export function ReaderTable({ row, highlights, metrics, width, onPress }) {
  const columnStyles = row.columnLengths.map((length) => createColumnStyle(length, metrics.textScale));
  const minWidth = columnStyles.reduce((total, style) => total + style.flexBasis, 1);
  return (
    <ScrollView key={row.id} horizontal style={styles.scroller}>
      <Pressable
        accessible={false}
        onPress={onPress}
        style={[styles.table, { width: Math.max(width, minWidth) }]}
      >
        {row.blocks.map((block) => (
          <View key={block.offset} style={[styles.row, block.isHeader && styles.header]}>
            {listCells(block).map(({ text, offset }, index) => (
              <View key={offset} style={[styles.cell, columnStyles[index]]}>
                <HighlightedText
                  text={text}
                  highlights={sliceHighlights(highlights, offset, offset + text.length)}
                  weight={block.isHeader ? 'semibold' : 'regular'}
                  style={metrics.cell}
                />
              </View>
            ))}
          </View>
        ))}
      </Pressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  table: {
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
  header: { backgroundColor: colors.tableHeader },
  cell: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
});
