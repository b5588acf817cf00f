export async function addSampleCompanies() {}
