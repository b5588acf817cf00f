import { REGISTER_SOURCE_ID } from './registerAdapter';

const COMPANY_DETAILS_SQL = `
  SELECT companies.*, sources.institution, sources.version
  FROM companies JOIN sources ON sources.id = companies.source_id`;

/** In name order, each with the institution and version of its source. */
export function listCompanies(database, companyIds) {
  return database.getAll(
    `${COMPANY_DETAILS_SQL} WHERE companies.id IN (SELECT value FROM json_each(?)) ORDER BY sort_key`,
    [JSON.stringify(companyIds)],
  );
}

/** Returns the company with its `contacts` and `notes`, or null. */
export async function getCompanyDetails(database, companyId) {
  const [[company], contacts, notes] = await Promise.all([
    listCompanies(database, [companyId]),
    database.getAll('SELECT * FROM contacts WHERE company_id = ? ORDER BY name COLLATE NOCASE', [companyId]),
    database.getAll('SELECT * FROM collab_notes WHERE company_id = ? ORDER BY updated DESC', [companyId]),
  ]);
  return company ? { ...company, contacts, notes } : null;
}

/** Returns the register's source, or null where no company is stored yet. */
export function getRegisterSource(database) {
  return database.getFirst('SELECT * FROM sources WHERE id = ? AND EXISTS (SELECT 1 FROM companies)', [
    REGISTER_SOURCE_ID,
  ]);
}

/** Returns the number of listed companies, by trade. */
export async function countCompaniesByTrade(database) {
  const groups = await database.getAll(
    'SELECT trades_json, count(*) AS company_count FROM companies WHERE is_listed GROUP BY trades_json',
  );
  const counts = {};
  for (const { trades, companyCount } of groups) {
    for (const trade of trades) counts[trade] = (counts[trade] ?? 0) + companyCount;
  }
  return counts;
}

/** The starred companies and those with contacts or notes, the most recently edited first. */
export function listFollowedCompanies(database, favouriteIds, limit) {
  return database.getAll(
    `WITH activity AS (
       SELECT company_id, updated, 1 AS contact_count, 0 AS note_count FROM contacts
       UNION ALL SELECT company_id, updated, 0, 1 FROM collab_notes
       UNION ALL SELECT value, '', 0, 0 FROM json_each(?)
     )
     SELECT companies.*, sum(contact_count) AS contact_count, sum(note_count) AS note_count
     FROM activity JOIN companies ON companies.id = activity.company_id
     GROUP BY companies.id ORDER BY max(updated) DESC, sort_key LIMIT ?`,
    [JSON.stringify(favouriteIds), limit],
  );
}
