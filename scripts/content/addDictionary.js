export async function addDictionary() {}
