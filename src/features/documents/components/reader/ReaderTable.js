import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { HighlightedText } from '../../../../components/HighlightedText';
import { colors, spacing } from '../../../../constants/theme';
import { sliceHighlights } from '../../../../search/highlighting';
import { computeColumnWidths, listCells, sumWidths } from '../../reader/tableLayout';

const BORDER_WIDTH = 1;

/** A table that scrolls sideways where its columns do not fit in `width`. */
export function ReaderTable({ row, highlights, metrics, width, onPress }) {
  const columnWidths = computeColumnWidths(row.columnLengths, width - BORDER_WIDTH, metrics.textScale);
  return (
    <ScrollView key={row.id} horizontal style={styles.scroller}>
      <Pressable accessible={false} onPress={onPress} style={styles.table}>
        {row.blocks.map((block) => (
          <View key={block.offset} style={[styles.row, block.isHeader && styles.header]}>
            {listCells(block).map(({ text, offset, columnIndex, span }) => (
              <View
                key={offset}
                style={[
                  styles.cell,
                  { width: sumWidths(columnWidths.slice(columnIndex, columnIndex + span)) },
                ]}
              >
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
    borderLeftWidth: BORDER_WIDTH,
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
