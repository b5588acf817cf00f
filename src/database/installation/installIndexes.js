export async function installIndexes() {}
