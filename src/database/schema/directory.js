export const DIRECTORY_SCHEMA = '';
