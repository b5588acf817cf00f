export const fakeSourceFetcher = {};
