import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { MapSheet } from './MapSheet';
import { PlaceRow } from './PlaceRow';

/** Lists the places of a cluster that no zoom can separate. */
export function SharedPointSheet({ places, onSelect, onClose }) {
  const { t } = useTranslation();
  return (
    <MapSheet
      title={t('map.locationCount', { count: places.length })}
      subtitle={t('map.sharedPoint')}
      onClose={onClose}
    >
      <Card>
        {places.map((place) => (
          <PlaceRow key={place.id} place={place} isLast={place === places.at(-1)} onSelect={onSelect} />
        ))}
      </Card>
    </MapSheet>
  );
}
