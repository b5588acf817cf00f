import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Chip, ChipRow } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { ListControls, ListPane, ListSurface } from '../../../components/ListPane';
import { QueryView } from '../../../components/QueryView';
import { ListSectionHeader } from '../../../components/Section';
import { VirtualList } from '../../../components/VirtualList';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useLayout } from '../../../hooks/useLayout';
import { groupBy } from '../../../utils/collections';
import { formatNumber, joinDetails } from '../../../utils/formatting';
import { FavouriteRow } from '../components/FavouriteRow';
import { FAVOURITE_KINDS } from '../favouriteKinds';
import { useFavouriteItems } from '../hooks/useFavouriteItems';

const getEntryType = (entry) => (entry.heading ? 'heading' : 'favourite');
const renderEntry = ({ item }) =>
  item.heading ? <ListSectionHeader title={item.heading} /> : <FavouriteRow item={item} />;

function NoFavouritesState() {
  const { t } = useTranslation();
  const { openTab } = usePaneNavigation();
  return (
    <EmptyState icon="star-outline" title={t('favourites.emptyTitle')} message={t('favourites.emptyMessage')}>
      <Button
        variant="primary"
        icon="book-outline"
        label={t('favourites.lookUpTerm')}
        onPress={() => openTab('Dictionary')}
      />
    </EmptyState>
  );
}

function GroupedFavourites({ items }) {
  const { t } = useTranslation();
  const [chosenType, setChosenType] = useState(null);
  const groups = groupBy(items, (item) => item.itemType);
  const itemTypes = Object.keys(FAVOURITE_KINDS).filter((itemType) => groups.has(itemType));
  // Removing the last favourite of the chosen kind shows all kinds again.
  const filterType = groups.has(chosenType) ? chosenType : null;
  const entries = (filterType ? [filterType] : itemTypes).flatMap((itemType) => [
    {
      id: itemType,
      heading: joinDetails([t(`favourites.kinds.${itemType}`), formatNumber(groups.get(itemType).length)]),
    },
    ...groups.get(itemType),
  ]);
  return (
    <>
      <ListControls>
        <ChipRow>
          {[null, ...itemTypes].map((itemType) => (
            <Chip
              key={itemType ?? 'all'}
              label={t(itemType ? `favourites.kinds.${itemType}` : 'common.all')}
              isSelected={itemType === filterType}
              onPress={() => setChosenType(itemType)}
            />
          ))}
        </ChipRow>
      </ListControls>
      <ListSurface>
        <VirtualList key={filterType} data={entries} getItemType={getEntryType} renderItem={renderEntry} />
      </ListSurface>
    </>
  );
}

export function FavouritesListScreen() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { goBack } = usePaneNavigation();
  const query = useFavouriteItems();
  return (
    // The narrow tab bar has no Favourites tab; Back returns to the tab whose star opened it.
    <ListPane
      title={t('common.tabs.Favourites')}
      hasFavouritesButton={false}
      onBack={isWide ? undefined : goBack}
    >
      <QueryView query={query}>
        {(items) => (items.length === 0 ? <NoFavouritesState /> : <GroupedFavourites items={items} />)}
      </QueryView>
    </ListPane>
  );
}
