import { shallowEqual, useSelector } from 'react-redux';

const selectCompanyIds = (state) =>
  state.favourites.filter(({ itemType }) => itemType === 'company').map(({ itemId }) => itemId);

export function useFavouriteCompanyIds() {
  return useSelector(selectCompanyIds, shallowEqual);
}
