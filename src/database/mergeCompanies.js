import { REBUILD_COMPANY_INDEX_SQL } from './companyIndex';
import { listColumnNames } from './insertRows';

/** The temporary table that `addIncomingRows` of mergeCompanies fills. */
export const INCOMING_TABLE_NAME = 'incoming_companies';

// The register has no company identifier, so a change of name or registrations can change the derived
// id. Such a company takes the id of the stored company that it shares a registration number with.
const ADOPT_STORED_IDS = `
  WITH unmatched_numbers AS MATERIALIZED (
    SELECT stored.id, registration.value ->> 'number' AS number
    FROM main.companies AS stored, json_each(stored.registrations_json) AS registration
    WHERE stored.id NOT IN (SELECT id FROM incoming_companies)
  ), matches AS (
    SELECT min(incoming.id) AS incoming_id, unmatched_numbers.id AS stored_id
    FROM incoming_companies AS incoming, json_each(incoming.registrations_json) AS registration
    JOIN unmatched_numbers ON unmatched_numbers.number = registration.value ->> 'number'
    WHERE incoming.id NOT IN (SELECT id FROM main.companies)
    GROUP BY stored_id
  )
  UPDATE incoming_companies SET id = matches.stored_id FROM matches WHERE id = matches.incoming_id`;

const HAS_LEFT_REGISTER = 'is_listed AND id NOT IN (SELECT id FROM incoming_companies)';

const COUNT_CHANGES = `
  SELECT count(*) - count(stored.id) AS added_count,
    count(*) FILTER (
      WHERE stored.id IS NOT NULL
        AND (stored.is_listed, stored.name_en, stored.name_zh, stored.district, stored.registrations_json)
          IS NOT (1, incoming.name_en, incoming.name_zh, incoming.district, incoming.registrations_json)
    ) + (SELECT count(*) FROM main.companies WHERE ${HAS_LEFT_REGISTER}) AS changed_count
  FROM incoming_companies AS incoming LEFT JOIN main.companies AS stored USING (id)`;

/**
 * Replaces the stored register by a whole, newer one, keeping every company's id. A company that is not
 * in the new register keeps its row, with `is_listed` cleared, and counts as changed.
 *
 * @returns {Promise<{addedCount: number, changedCount: number}>}
 */
export async function mergeCompanies(transaction, addIncomingRows) {
  await transaction.executeScript(
    'CREATE TEMP TABLE incoming_companies AS SELECT * FROM main.companies WHERE false',
  );
  await addIncomingRows();
  await transaction.executeScript(ADOPT_STORED_IDS);
  const counts = await transaction.getFirst(COUNT_CHANGES);
  const assignments = (await listColumnNames(transaction, 'companies'))
    .filter((name) => name !== 'id')
    .map((name) => `${name} = excluded.${name}`);
  await transaction.executeScript(`
    UPDATE main.companies SET is_listed = 0 WHERE ${HAS_LEFT_REGISTER};
    INSERT INTO main.companies SELECT * FROM incoming_companies WHERE true
    ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')};
    DROP TABLE incoming_companies;
    ${REBUILD_COMPANY_INDEX_SQL}`);
  return counts;
}
