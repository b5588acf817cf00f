export const RETRIEVAL_SCHEMA = '';
