export async function addSampleStatistics() {}
