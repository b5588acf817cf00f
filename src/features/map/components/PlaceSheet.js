import { AppText } from '../../../components/AppText';
import { Button, ButtonRow } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { DISTRICT_NAMES } from '../../../constants/districts';
import { colors } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../utils/formatting';
import { MapSheet } from './MapSheet';
import { PlaceDocument } from './PlaceDocument';

// Four decimals are about 10 m.
const formatCoordinate = ({ lat, lng }) => `${lat.toFixed(4)}, ${lng.toFixed(4)}`;

function describePosition({ t, localize }, place) {
  if (place.isUserAdded) return joinDetails([t('map.userPlace'), formatCoordinate(place)]);
  const district = localize(DISTRICT_NAMES[place.district]);
  if (!place.isMoved) return joinDetails([district, t('map.approximate')]);
  const original = formatCoordinate({ lat: place.origLat, lng: place.origLng });
  return joinDetails([district, t('map.adjustedFrom', { coordinate: original })]);
}

export function PlaceSheet({ place, onAdjust, onReset, onEdit, onDelete, onClose }) {
  const formatter = useFormatter();
  const { t } = formatter;
  return (
    <MapSheet
      title={formatter.localize(place.label)}
      subtitle={describePosition(formatter, place)}
      onClose={onClose}
    >
      {place.documentId ? (
        <PlaceDocument place={place} />
      ) : (
        <AppText color={colors.textSecondary}>{t('map.noDocument')}</AppText>
      )}
      <ButtonRow>
        <Button icon="move-outline" label={t('map.adjustLocation')} onPress={onAdjust} />
        {place.isMoved && <Button icon="arrow-undo-outline" label={t('map.reset')} onPress={onReset} />}
        {place.isUserAdded && (
          <>
            <Button icon="create-outline" label={t('common.edit')} onPress={onEdit} />
            <IconButton
              icon="trash-outline"
              color={colors.delete}
              label={t('map.deleteLocation')}
              onPress={onDelete}
            />
          </>
        )}
      </ButtonRow>
    </MapSheet>
  );
}
