export const DICTIONARY_SCHEMA = '';
