import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { MAX_RECENT_ITEM_COUNT } from '../constants/limits';

const recentListSchema = z.array(z.string()).catch([]);

/** `readerPositions` maps a version id to the position of the passage last read. */
export const historySchema = z.object({
  termIds: recentListSchema,
  questions: recentListSchema,
  versionIds: recentListSchema,
  readerPositions: z.record(z.string(), z.number()).catch({}),
});

export const historySlice = createSlice({
  name: 'history',
  initialState: historySchema.parse({}),
  reducers: {
    addRecentItem(history, { payload: { listName, item } }) {
      const otherItems = history[listName].filter((recentItem) => recentItem !== item);
      history[listName] = [item, ...otherItems].slice(0, MAX_RECENT_ITEM_COUNT);
    },
    clearRecentItems(history, { payload: listName }) {
      history[listName] = [];
    },
    saveReaderPosition(history, { payload: { versionId, position } }) {
      history.readerPositions[versionId] = position;
    },
  },
});

export const { addRecentItem, clearRecentItems, saveReaderPosition } = historySlice.actions;
