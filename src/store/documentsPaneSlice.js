import { createSlice } from '@reduxjs/toolkit';

/** The state of the Documents list pane that other tabs set before they open it. */
export const documentsPaneSlice = createSlice({
  name: 'documentsPane',
  initialState: { activeTab: 'search', queryText: '', askProjectId: null, libraryGroup: null },
  reducers: {
    selectDocumentsTab: (pane, { payload }) => ({ ...pane, activeTab: payload }),
    showDocumentSearch: (pane, { payload }) => ({ ...pane, activeTab: 'search', queryText: payload }),
    showLibrary: (pane, { payload }) => ({ ...pane, activeTab: 'library', libraryGroup: payload }),
    showAsk: (pane, { payload }) => ({ ...pane, activeTab: 'ask', askProjectId: payload }),
  },
});

export const { selectDocumentsTab, showDocumentSearch, showLibrary, showAsk } = documentsPaneSlice.actions;
