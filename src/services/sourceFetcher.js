export const sourceFetcher = {};
