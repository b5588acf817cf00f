import { addIncludedVersion } from '../../scripts/content/addIncludedVersion';
import { createLocalizedText } from '../../scripts/content/contentFiles';
import { insertRows } from '../../src/database/insertRows';
import { readSampleDocument } from './readSampleDocument';

const SOURCE_ID = 'sample-documents';

function createSource(samples) {
  const issueDates = samples.flatMap(({ versions }) => versions.map((version) => version.issued)).sort();
  return {
    id: SOURCE_ID,
    name: createLocalizedText('Sample documents', '樣本文件 (Sample)'),
    institution: 'Plumbline',
    kind: 'document',
    coverageFrom: issueDates[0],
    coverageTo: issueDates.at(-1),
    sourceDate: issueDates.at(-1),
  };
}

export async function addSampleDocuments(transaction) {
  const samples = ['contract.yaml', 'safety-plan.yaml'].map(readSampleDocument);
  await insertRows(transaction, 'sources', [createSource(samples)]);
  for (const { id: documentId, title, institution, docType, language, versions } of samples) {
    await insertRows(transaction, 'documents', [
      {
        id: documentId,
        title: createLocalizedText(title.en, title.zhHant),
        institution,
        docType,
        origin: 'included',
        sourceId: SOURCE_ID,
      },
    ]);
    for (const { id, label, issued, passages } of versions) {
      await addIncludedVersion(
        transaction,
        { id, documentId, versionLabel: label, issued, language },
        passages,
      );
    }
  }
}
