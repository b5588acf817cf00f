import path from 'node:path';
import { PROJECT_DIRECTORY, writeFile } from '../../scripts/lib/paths';
import { unpackBlocks } from '../../src/utils/passageBlocks';
import { readSampleDocument } from './readSampleDocument';
import { typesetPdf } from './typesetPdf';

/** `versionId` is "sample-contract-v1" or "sample-contract-v2". */
export const getSamplePdfPath = (versionId) =>
  path.join(PROJECT_DIRECTORY, 'dev/generated', `${versionId}.pdf`);

/** Writes each version of the sample contract as a PDF, for trying and testing import. */
export async function writeSamplePdfs() {
  const { title, versions } = readSampleDocument('contract.yaml');
  for (const { id, issued, passages } of versions) {
    const blocks = passages.flatMap(unpackBlocks);
    writeFile(
      getSamplePdfPath(id),
      await typesetPdf({ header: title.en, footer: `Issued ${issued}`, blocks }),
    );
  }
}
