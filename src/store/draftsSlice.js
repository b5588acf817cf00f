import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

/** Unsaved note text by editor key, so that neither navigation nor a restart loses it. */
export const draftsSchema = z.record(z.string(), z.string()).catch({});

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    saveDraft(drafts, { payload: { draftKey, text } }) {
      drafts[draftKey] = text;
    },
    discardDraft(drafts, { payload: draftKey }) {
      delete drafts[draftKey];
    },
    /** Discards each draft that has one of `ownerIds` among the colon-separated parts of its key. */
    discardOwnedDrafts(drafts, { payload: ownerIds }) {
      for (const draftKey of Object.keys(drafts)) {
        if (draftKey.split(':').some((part) => ownerIds.includes(part))) delete drafts[draftKey];
      }
    },
  },
});

export const { saveDraft, discardDraft, discardOwnedDrafts } = draftsSlice.actions;
