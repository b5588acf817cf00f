import fs from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import { openPackDatabase } from '../../scripts/lib/packDatabase';
import { findOfficialFilesDirectory } from '../../scripts/lib/paths';
import { searchCompanies } from '../../src/features/directory/companySearch';
import { REGISTER_FILE_PATH } from '../../src/features/directory/registerAdapter';

const SAMPLING_STEP = 100;

let database;
let companies;
beforeAll(async () => {
  database = await openPackDatabase();
  companies = await database.getAll('SELECT * FROM companies');
});

it('stores each registration number of the file exactly once', () => {
  const csvText = fs.readFileSync(path.join(findOfficialFilesDirectory(), REGISTER_FILE_PATH), 'utf8');
  const rows = Papa.parse(csvText, { header: true, skipEmptyLines: true }).data;
  const storedNumbers = companies.flatMap(({ registrations }) => registrations.map(({ number }) => number));
  expect(storedNumbers.sort()).toEqual([...new Set(rows.map((row) => row.REGISTRATION_NUMBER))].sort());
});

it('finds a company by either name and by each registration number', async () => {
  const missedQueries = [];
  for (const { id, nameEn, nameZh, registrations } of companies.filter(
    (_, index) => index % SAMPLING_STEP === 0,
  )) {
    for (const queryText of [nameEn, nameZh, ...registrations.map(({ number }) => number)].filter(Boolean)) {
      const result = await searchCompanies(database, queryText, {}, 10);
      if (!result.companies.some((company) => company.id === id)) missedQueries.push(queryText);
    }
  }
  expect(missedQueries).toEqual([]);
});
