export async function installCompanies() {}
