import { insertRows } from '../../src/database/insertRows';
import { addIncludedVersion } from './addIncludedVersion';
import { createLocalizedText, readContentCsv } from './contentFiles';

export const LEGISLATION_SOURCE_ID = 'e-legislation';
const INSTITUTION = 'Department of Justice';
const SITE_URL = 'https://www.elegislation.gov.hk';

function createSource(versions) {
  const issueDates = versions.map((version) => version.issued).sort();
  return {
    id: LEGISLATION_SOURCE_ID,
    name: createLocalizedText('Hong Kong e-Legislation', '電子版香港法例'),
    institution: INSTITUTION,
    kind: 'document',
    url: SITE_URL,
    coverageFrom: issueDates[0],
    coverageTo: issueDates.at(-1),
    sourceDate: issueDates.at(-1),
  };
}

function createDocument(row) {
  return {
    id: `cap-${row.chapter}`,
    title: createLocalizedText(row.title_en, row.title_zh_hant),
    chapter: row.chapter,
    institution: INSTITUTION,
    docType: 'ordinance_text',
    origin: 'included',
    officialUrl: `${SITE_URL}/hk/cap${row.chapter}`,
    sourceId: LEGISLATION_SOURCE_ID,
  };
}

export async function addLegislation(transaction, { legislation }) {
  if (legislation.length === 0) return;
  const chapterRows = readContentCsv('legislation-chapters.csv').filter((row) =>
    legislation.some((version) => version.chapter === row.chapter),
  );
  await insertRows(transaction, 'sources', [createSource(legislation)]);
  await insertRows(transaction, 'documents', chapterRows.map(createDocument));
  for (const { versionId, documentId, issued, language, passages } of legislation) {
    await addIncludedVersion(transaction, { id: versionId, documentId, issued, language }, passages);
  }
}
