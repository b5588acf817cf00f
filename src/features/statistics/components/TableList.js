import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TableHeader, TableRow } from '../../../components/DataTable';
import { VirtualList } from '../../../components/VirtualList';
import { spacing } from '../../../constants/theme';
import { useLayout } from '../../../hooks/useLayout';

const HEADER_ITEM = { id: 'header' };
const STICKY_INDEXES = [0];
const getItemType = (item) => (item === HEADER_ITEM ? 'header' : 'row');

/**
 * The scrolling body of a screen: `header`, a virtualised table whose column titles stay in view, and
 * `footer`. Each of `rows` has an `id`, and `getRowProps(row)` returns the props of its TableRow.
 */
export function TableList({ columns, rows, getRowProps, header, footer }) {
  const paddingStyle = { paddingHorizontal: useLayout().detailPadding };
  const items = useMemo(() => [HEADER_ITEM, ...rows], [rows]);
  return (
    <VirtualList
      data={items}
      getItemType={getItemType}
      stickyHeaderIndices={STICKY_INDEXES}
      ListHeaderComponent={<View style={[styles.header, paddingStyle]}>{header}</View>}
      ListFooterComponent={<View style={[styles.footer, paddingStyle]}>{footer}</View>}
      renderItem={({ item, index }) => (
        <View style={paddingStyle}>
          {item === HEADER_ITEM ? (
            <TableHeader columns={columns} />
          ) : (
            <TableRow
              columns={columns}
              rowIndex={index - 1}
              isLast={index === rows.length}
              {...getRowProps(item)}
            />
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xxl },
});
