import { groupBy } from '../../utils/collections';
import { FAVOURITE_KINDS } from './favouriteKinds';

/**
 * Returns each favourite with the `row` of its item, using one query per kind. The row is null where a
 * content update removed the item: the favourite is kept, because a later update may restore it.
 */
export async function listFavouriteItems(database, favourites) {
  const rowsById = new Map();
  for (const [itemType, group] of groupBy(favourites, (favourite) => favourite.itemType)) {
    const rows = await FAVOURITE_KINDS[itemType].listRows(
      database,
      group.map((favourite) => favourite.itemId),
    );
    for (const row of rows) rowsById.set(`${itemType} ${row.id}`, row);
  }
  return favourites.map((favourite) => {
    const id = `${favourite.itemType} ${favourite.itemId}`;
    return { ...favourite, id, row: rowsById.get(id) ?? null };
  });
}
