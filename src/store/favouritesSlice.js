import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

export const FAVOURITE_TYPES = ['term', 'series', 'document', 'company', 'paper'];

const favouriteSchema = z.object({
  itemType: z.enum(FAVOURITE_TYPES),
  itemId: z.string(),
  added: z.string(),
});

/** An invalid entry is dropped alone. */
export const favouritesSchema = z
  .array(favouriteSchema.nullable().catch(null))
  .catch([])
  .transform((favourites) => favourites.filter(Boolean));

const isSameItem = (left, right) => left.itemType === right.itemType && left.itemId === right.itemId;

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState: [],
  reducers: {
    addFavourite: {
      prepare: ({ itemType, itemId, added = new Date().toISOString() }) => ({
        payload: { itemType, itemId, added },
      }),
      reducer: (favourites, { payload }) =>
        [payload, ...favourites.filter((favourite) => !isSameItem(favourite, payload))].sort((left, right) =>
          right.added.localeCompare(left.added),
        ),
    },
    removeFavourite: (favourites, { payload }) =>
      favourites.filter((favourite) => !isSameItem(favourite, payload)),
  },
});

export const { addFavourite, removeFavourite } = favouritesSlice.actions;

export function selectIsFavourite(state, item) {
  return state.favourites.some((favourite) => isSameItem(favourite, item));
}
