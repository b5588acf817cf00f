export const documentScreens = {
  /**
   * `{versionId, passageId, page, queryText, highlightTerms, counterpart}`; only `versionId` is required.
   * `counterpart` describes a passage of another version of the document (see findCounterpart).
   */
  Reader: () => require('./screens/ReaderScreen').ReaderScreen,
  /** `{documentId}` */
  Document: () => require('./screens/DocumentScreen').DocumentScreen,
  /** `{paperId}` */
  Paper: () => require('../indexes/screens/PaperScreen').PaperScreen,
};
