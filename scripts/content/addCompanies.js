export async function addCompanies() {}
