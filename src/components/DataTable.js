import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** @typedef {{title: string, flex?: number, isNumeric?: boolean}} TableColumn */

function TableCells({ columns, cells, ...textProps }) {
  return columns.map((column, index) => (
    <AppText
      key={index}
      isNumeric={column.isNumeric}
      {...textProps}
      style={[styles.cell, { flex: column.flex ?? 1 }, column.isNumeric && styles.numericCell]}
    >
      {cells[index]}
    </AppText>
  ));
}

export function TableHeader({ columns }) {
  return (
    <View style={[styles.row, styles.header]}>
      <TableCells
        columns={columns}
        cells={columns.map((column) => column.title)}
        variant="small"
        color={colors.textSecondary}
      />
    </View>
  );
}

/** One row, for a long table in a VirtualList. `cells` are strings or nested text. */
export function TableRow({ columns, cells, rowIndex, isLast = false, onPress, ...props }) {
  const Row = onPress ? Touchable : View;
  return (
    <Row
      onPress={onPress}
      {...props}
      style={[
        styles.row,
        rowIndex % 2 === 1 && styles.alternateRow,
        onPress && styles.touchableRow,
        isLast && styles.lastRow,
      ]}
    >
      <TableCells columns={columns} cells={cells} />
    </Row>
  );
}

/** A short table. Each of `rows` is `{id, cells, onPress}`. */
export function DataTable({ columns, rows }) {
  return (
    <View>
      <TableHeader columns={columns} />
      {rows.map(({ id, ...row }, index) => (
        <TableRow key={id} columns={columns} rowIndex={index} isLast={index === rows.length - 1} {...row} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: { borderTopWidth: 1, backgroundColor: colors.tableHeader },
  alternateRow: { backgroundColor: colors.footer },
  touchableRow: { minHeight: sizes.touchTarget },
  lastRow: { borderBottomWidth: 1 },
  cell: { paddingHorizontal: 6, paddingVertical: spacing.xs },
  numericCell: { textAlign: 'right' },
});
