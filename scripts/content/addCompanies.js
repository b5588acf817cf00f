import fs from 'node:fs';
import path from 'node:path';
import { insertRows } from '../../src/database/insertRows';
import { applyRegister } from '../../src/features/directory/applyRegister';
import { parseRegister, REGISTER_FILE_PATH, REGISTER_SOURCE_ID, REGISTER_URL } from '../../src/features/directory/registerAdapter';
import { toLocalDate } from '../../src/utils/formatting';
import { createLocalizedText } from './contentFiles';

// The date on which the register's address and format were recorded.
const CATALOGUE_DATE = '2027-01-11';

/** Without the register file the source is still added, so that "Update all" can fetch it. */
export async function addCompanies(transaction, { officialFilesDirectory }) {
  const filePath = officialFilesDirectory && path.join(officialFilesDirectory, REGISTER_FILE_PATH);
  const hasFile = Boolean(filePath) && fs.existsSync(filePath);
  const sourceDate = hasFile ? toLocalDate(fs.statSync(filePath).mtime) : CATALOGUE_DATE;
  await insertRows(transaction, 'sources', [
    {
      id: REGISTER_SOURCE_ID,
      name: createLocalizedText('Registers of contractors', '承建商名冊'),
      institution: 'Buildings Department',
      kind: 'directory',
      url: REGISTER_URL,
      sourceDate,
      isRetrievalDate: true,
      isRefreshable: true,
    },
  ]);
  if (hasFile) await applyRegister(transaction, await parseRegister(fs.readFileSync(filePath, 'utf8')), sourceDate);
}
