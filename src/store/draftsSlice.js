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
  },
});

export const { saveDraft, discardDraft } = draftsSlice.actions;
