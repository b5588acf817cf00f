import fs from 'node:fs';
import path from 'node:path';
import { createLocalizedText } from '../../scripts/content/contentFiles';
import { applyRegister } from '../../src/features/directory/applyRegister';
import { parseRegister, REGISTER_SOURCE_ID } from '../../src/features/directory/registerAdapter';

const SAMPLE_DATE = '2027-01-04';

/** Fills the register with invented companies, where the official file is absent. */
export async function addSampleCompanies(transaction) {
  if (await transaction.getFirst('SELECT id FROM companies LIMIT 1')) return;
  const csvText = fs.readFileSync(path.join(__dirname, 'sample-register.csv'), 'utf8');
  await applyRegister(transaction, await parseRegister(csvText), SAMPLE_DATE);
  await transaction.runStatement(
    "UPDATE sources SET name_json = ?, institution = 'Sample register', source_date = ? WHERE id = ?",
    [
      JSON.stringify(createLocalizedText('Sample register of contractors', '示例承建商名冊')),
      SAMPLE_DATE,
      REGISTER_SOURCE_ID,
    ],
  );
}
