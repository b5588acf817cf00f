export const documentScreens = {
  /**
   * `{versionId, passageId, page, queryText, highlightTerms, counterpart}`; only `versionId` is required.
   * `counterpart` is the `{provisionId, clauseRef}` of a passage of another version of the document.
   */
  Reader: () => require('./screens/ReaderScreen').ReaderScreen,
  /** `{documentId}` */
  Document: () => require('./screens/DocumentScreen').DocumentScreen,
  /** `{paperId}` */
  Paper: () => require('../indexes/screens/PaperScreen').PaperScreen,
};
