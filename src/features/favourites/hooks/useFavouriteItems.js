import { useSelector } from 'react-redux';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { listFavouriteItems } from '../favouriteRepository';

/** The query of all favourites with their rows, newest first. */
export function useFavouriteItems() {
  const favourites = useSelector((state) => state.favourites);
  return useDatabaseQuery(listFavouriteItems, [favourites], { keepsPreviousData: true });
}
