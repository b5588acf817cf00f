import { createSlice } from '@reduxjs/toolkit';

export const NO_DIRECTORY_FILTERS = {
  trade: null,
  className: null,
  district: null,
  isFavourite: false,
  hasRecords: false,
};

/** The directory list's filters, which its overview also sets. */
export const directoryFiltersSlice = createSlice({
  name: 'directoryFilters',
  initialState: NO_DIRECTORY_FILTERS,
  reducers: {
    changeDirectoryFilters: (filters, { payload }) => ({ ...filters, ...payload }),
  },
});

export const { changeDirectoryFilters } = directoryFiltersSlice.actions;
