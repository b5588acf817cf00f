export async function addStatistics() {}
