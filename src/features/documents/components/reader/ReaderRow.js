import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { Icon } from '../../../../components/Icon';
import { colors, radii, sizes, spacing } from '../../../../constants/theme';
import { useOfficialLink } from '../../../../hooks/useOfficialLink';
import { findHighlights } from '../../../../search/highlighting';
import { isFirstRow, isLastRow } from '../../reader/readerRows';
import { HeadingBlock, ParagraphBlock } from './ReaderBlock';
import { ReaderTable } from './ReaderTable';

const GUTTER_WIDTH = spacing.lg;

function FigureNotice({ officialUrl }) {
  const { t } = useTranslation();
  const openOfficialLink = useOfficialLink();
  const openButton = officialUrl && (
    <Button
      variant="link"
      role="link"
      label={t('common.officialSource')}
      onPress={() => openOfficialLink(officialUrl)}
    />
  );
  return (
    <Banner
      tone="neutral"
      icon="image-outline"
      message={t('documents.reader.figure')}
      action={openButton}
      style={styles.figure}
    />
  );
}

function RowContent({ row, terms, metrics, width, officialUrl, isSelected, onSelect }) {
  const { t } = useTranslation();
  const highlights = useMemo(
    () =>
      findHighlights(row.passage.text.slice(row.start, row.end), terms).map(({ start, end }) => ({
        start: start + row.start,
        end: end + row.start,
      })),
    [row, terms],
  );
  const blockProps = { block: row.blocks[0], highlights, metrics };
  const selectPassage = () => onSelect(row.passage);
  if (row.type === 'heading') return <HeadingBlock {...blockProps} />;
  if (row.type === 'figure') return <FigureNotice officialUrl={officialUrl} />;
  if (row.type === 'table') {
    return (
      <ReaderTable
        row={row}
        highlights={highlights}
        metrics={metrics}
        width={width}
        onPress={selectPassage}
      />
    );
  }
  return (
    <Pressable
      aria-selected={isSelected}
      accessibilityHint={t('documents.reader.selectHint')}
      onPress={selectPassage}
    >
      <ParagraphBlock {...blockProps} />
    </Pressable>
  );
}

/** One ReaderRow in a column `width` wide. `children` follow it inside the selection. */
export const ReaderRow = memo(function ReaderRow({ isBookmarked, children, ...props }) {
  const { t } = useTranslation();
  const { row, width, isSelected } = props;
  const hasSpacing = row.type !== 'heading' && (row.type !== 'table' || isSelected);
  return (
    <View
      style={[
        styles.row,
        { width: width + 2 * GUTTER_WIDTH },
        isSelected && styles.selected,
        hasSpacing && isFirstRow(row) && styles.first,
        hasSpacing && isLastRow(row) && styles.last,
      ]}
    >
      <RowContent {...props} />
      {children}
      {isBookmarked && isFirstRow(row) && (
        <View accessible role="img" aria-label={t('documents.reader.bookmarked')} style={styles.bookmark}>
          <Icon name="bookmark" size={14} color={colors.star} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    alignSelf: 'center',
    paddingLeft: GUTTER_WIDTH - sizes.selectionBar,
    paddingRight: GUTTER_WIDTH,
    borderLeftWidth: sizes.selectionBar,
    borderLeftColor: colors.transparent,
  },
  first: { paddingTop: 5, borderTopRightRadius: radii.dialog },
  last: { paddingBottom: 5, borderBottomRightRadius: radii.dialog },
  selected: { backgroundColor: colors.selected, borderLeftColor: colors.accent },
  bookmark: { position: 'absolute', top: 14, right: 2 },
  figure: { marginVertical: spacing.xs },
});
