import { shallowEqual, useDispatch } from 'react-redux';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { SourceLine } from '../../../components/SourceLine';
import { colors } from '../../../constants/theme';
import { usePaneNavigation, useSelectedParams } from '../../../contexts/PaneContext';
import { useShowSnackbar } from '../../../contexts/SnackbarContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { addFavourite, removeFavourite } from '../../../store/favouritesSlice';
import { FAVOURITE_KINDS } from '../favouriteKinds';

function describeMissingItem({ t, formatDate }, { added }) {
  return {
    title: t('common.missingTitle'),
    subtitle: t('common.missingMessage'),
    sourceParts: [t('favourites.addedOn', { date: formatDate(added) })],
  };
}

/** `item` is an element of listFavouriteItems. */
export function FavouriteRow({ item, hasIcon = false, isLast }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const dispatch = useDispatch();
  const showSnackbar = useShowSnackbar();
  const { openScreen } = usePaneNavigation();
  const { itemType, itemId, added, row } = item;
  const { icon, describeRow } = FAVOURITE_KINDS[itemType];
  const { title, subtitle, sourceParts, route } = row
    ? describeRow(formatter, row)
    : describeMissingItem(formatter, item);
  const selectedParams = useSelectedParams(route?.name ?? null);

  function removeItem() {
    dispatch(removeFavourite({ itemType, itemId }));
    showSnackbar(t('favourites.removed'), {
      label: t('common.undo'),
      onPress: () => dispatch(addFavourite({ itemType, itemId, added })),
    });
  }

  return (
    <ListRow
      icon={hasIcon ? icon : undefined}
      title={title}
      subtitle={subtitle}
      isLast={isLast}
      isSelected={shallowEqual(selectedParams, route?.params)}
      onPress={route && (() => openScreen(route.name, route.params))}
      actions={
        <IconButton
          icon="star"
          size={20}
          color={colors.star}
          label={t('favourites.remove', { title })}
          onPress={removeItem}
        />
      }
    >
      <SourceLine parts={sourceParts} />
    </ListRow>
  );
}
