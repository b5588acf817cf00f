import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { colors } from '../constants/theme';
import { addFavourite, removeFavourite, selectIsFavourite } from '../store/favouritesSlice';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** Toggles a favourite. `itemType` is one of FAVOURITE_TYPES. */
export function FavouriteStar({ itemType, itemId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const item = { itemType, itemId };
  const isFavourite = useSelector((state) => selectIsFavourite(state, item));
  return (
    <IconButton
      icon={isFavourite ? 'star' : 'star-outline'}
      color={isFavourite ? colors.star : colors.textSecondary}
      label={t(isFavourite ? 'common.removeFavourite' : 'common.addFavourite')}
      onPress={() => dispatch(isFavourite ? removeFavourite(item) : addFavourite(item))}
    />
  );
}

/** Marks a favourite in a list row. */
export function FavouriteMark({ itemType, itemId }) {
  const isFavourite = useSelector((state) => selectIsFavourite(state, { itemType, itemId }));
  return isFavourite ? <Icon name="star" size={15} color={colors.star} /> : null;
}
