// Paths are relative to the app's directory, whose absolute path changes when iOS updates the app.
export const DOCUMENTS_DIRECTORY = 'documents';

/** Exports and staged files. Emptied at each launch. */
export const TEMPORARY_DIRECTORY = 'temporary';
