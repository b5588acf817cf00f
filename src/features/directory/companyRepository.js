/** Selects a company with the institution and version of its source. */
export const COMPANY_DETAILS_SQL = `
  SELECT companies.*, sources.institution, sources.version
  FROM companies JOIN sources ON sources.id = companies.source_id`;

export function listCompanies(database, companyIds) {
  return database.getAll(
    `${COMPANY_DETAILS_SQL} WHERE companies.id IN (SELECT value FROM json_each(?)) ORDER BY sort_key`,
    [JSON.stringify(companyIds)],
  );
}
