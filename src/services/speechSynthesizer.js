export const speechSynthesizer = {};
