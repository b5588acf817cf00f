export async function addRetrieval() {}
