import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { ListControls, ListPane, ListSurface } from '../../../components/ListPane';
import { SearchField } from '../../../components/SearchField';
import { ListSectionHeader } from '../../../components/Section';
import { VirtualList } from '../../../components/VirtualList';
import { filterPlaces } from '../placeFiltering';
import { PlaceRow } from './PlaceRow';

/** The searchable list of places: beside the map, or with `onBack` over it. */
export function PlaceListPane({ places, selectedId, onSelect, onAdd, onBack }) {
  const { t } = useTranslation();
  const [queryText, setQueryText] = useState('');
  const matches = useMemo(() => filterPlaces(places, queryText), [places, queryText]);
  return (
    <ListPane
      title={t(onBack ? 'map.locations' : 'common.tabs.Map')}
      hasFavouritesButton={false}
      onBack={onBack}
      actions={
        <IconButton icon="add-circle-outline" size={24} label={t('map.addLocation')} onPress={onAdd} />
      }
    >
      <ListControls>
        <SearchField value={queryText} onChangeText={setQueryText} placeholder={t('map.searchPlaceholder')} />
      </ListControls>
      <ListSurface>
        {matches.length === 0 ? (
          <EmptyState icon="search-outline" title={t('map.noMatchTitle')} message={t('map.noMatchMessage')}>
            <Button label={t('map.showAll')} onPress={() => setQueryText('')} />
          </EmptyState>
        ) : (
          <VirtualList
            data={matches}
            ListHeaderComponent={
              <ListSectionHeader title={t('map.locationCount', { count: matches.length })} />
            }
            renderItem={({ item }) => (
              <PlaceRow place={item} isSelected={item.id === selectedId} onSelect={onSelect} />
            )}
          />
        )}
      </ListSurface>
    </ListPane>
  );
}
