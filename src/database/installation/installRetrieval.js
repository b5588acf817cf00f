export async function installRetrieval() {}
