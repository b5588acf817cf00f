export const INDEXES_SCHEMA = '';
