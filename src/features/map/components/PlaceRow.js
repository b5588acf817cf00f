import { memo } from 'react';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { SourceLine } from '../../../components/SourceLine';
import { DISTRICT_NAMES } from '../../../constants/districts';
import { mapColors } from '../../../constants/mapColors';
import { colors } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatDocumentReference } from '../../../utils/citations';
import { joinDetails } from '../../../utils/formatting';

export const PlaceRow = memo(function PlaceRow({ place, isSelected, isLast, onSelect }) {
  const formatter = useFormatter();
  const { t, localize, formatDate, formatInstitution } = formatter;
  const { isUserAdded, isMoved, documentId } = place;
  return (
    <ListRow
      icon={isUserAdded ? 'location' : 'location-outline'}
      iconColor={isUserAdded ? mapColors.userPlace : mapColors.site}
      title={localize(place.label)}
      isSelected={isSelected}
      isLast={isLast}
      onPress={() => onSelect(place)}
    >
      <AppText variant="caption" color={colors.textSecondary} numberOfLines={2}>
        {isUserAdded
          ? joinDetails([t('map.userPlace'), localize(place.documentTitle)])
          : joinDetails([
              localize(DISTRICT_NAMES[place.district]),
              formatDocumentReference(formatter, place),
              isMoved && t('map.adjusted'),
            ])}
      </AppText>
      {!isUserAdded && documentId && (
        <SourceLine parts={[formatInstitution(place.institution), formatDate(place.issued)]} />
      )}
    </ListRow>
  );
});
