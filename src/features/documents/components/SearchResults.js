import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { LoadingState } from '../../../components/QueryView';
import { ListSectionHeader } from '../../../components/Section';
import { VirtualList } from '../../../components/VirtualList';
import { useSelectedParams } from '../../../contexts/PaneContext';
import { DocumentRow } from './DocumentRow';
import { HitRow } from './HitRow';

const MAX_UNFOLDED_TITLE_COUNT = 2;

const getItemType = (item) => item.type;

function createSection(name, count, items, toggle) {
  return count > 0 ? [{ type: 'header', id: name, count, toggle }, ...items] : [];
}

/** The results of one query. Many title matches are folded, so that they do not bury the passages. */
export function SearchResults({ pages, hasNextPage, onLoadNextPage }) {
  const { t } = useTranslation();
  const selectedPassageId = useSelectedParams('Reader')?.passageId;
  const [areTitlesUnfolded, setAreTitlesUnfolded] = useState(false);
  const [{ queryText, referenceHits, titleMatches, totalCount }] = pages;
  const canFoldTitles = totalCount > 0 && titleMatches.length > MAX_UNFOLDED_TITLE_COUNT;
  const shownTitles = canFoldTitles && !areTitlesUnfolded ? [] : titleMatches;
  const titleToggle = canFoldTitles && (
    <Button
      variant="link"
      label={t(areTitlesUnfolded ? 'documents.search.hide' : 'documents.search.show')}
      aria-expanded={areTitlesUnfolded}
      onPress={() => setAreTitlesUnfolded(!areTitlesUnfolded)}
    />
  );
  const items = [
    ...createSection(
      'provisions',
      referenceHits.length,
      referenceHits.map((hit) => ({ type: 'hit', id: `cited:${hit.id}`, hit })),
    ),
    ...createSection(
      'titles',
      titleMatches.length,
      shownTitles.map((document) => ({ type: 'document', id: document.id, document })),
      titleToggle,
    ),
    ...createSection(
      'passages',
      totalCount,
      pages.flatMap((page) => page.hits).map((hit) => ({ type: 'hit', id: hit.id, hit })),
    ),
  ];

  function renderItem({ item }) {
    if (item.type === 'document') return <DocumentRow document={item.document} />;
    if (item.type === 'hit')
      return <HitRow hit={item.hit} queryText={queryText} isSelected={item.hit.id === selectedPassageId} />;
    return (
      <ListSectionHeader
        title={t(`documents.search.${item.id}`, { count: item.count })}
        action={item.toggle}
      />
    );
  }

  return (
    <VirtualList
      data={items}
      renderItem={renderItem}
      getItemType={getItemType}
      onEndReached={onLoadNextPage}
      ListFooterComponent={hasNextPage ? LoadingState : null}
    />
  );
}
