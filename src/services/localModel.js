export const localModel = {};
