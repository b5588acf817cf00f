export async function addIndexes() {}
