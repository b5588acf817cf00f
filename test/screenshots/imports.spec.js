import fs from 'node:fs';
import { getSamplePdfPath } from '../../dev/samples/samplePdfs';
import { test } from '../helpers/browserFixtures';
import { createPdf } from '../helpers/importFixtures';

const LONG_PDF_PAGES = Array.from({ length: 2500 }, () => ['The Contractor shall keep a site diary.']);

test('imports', async ({ app, page }) => {
  const { t } = app;
  async function chooseFile(buttonName, name, buffer) {
    const chooserPromise = page.waitForEvent('filechooser');
    await app.pressControl(buttonName);
    await (await chooserPromise).setFiles({ name, mimeType: 'application/pdf', buffer });
  }
  const readContract = (versionKey) => fs.readFileSync(getSamplePdfPath(`sample-contract-${versionKey}`));
  const waitForResult = () => app.findControl(t('imports.importAnother')).waitFor();

  await app.openTab('Documents');
  await chooseFile(t('imports.importPdf'), 'Minutes.pdf', Buffer.from('PK not a PDF'));
  await page.getByText(t('imports.refusedTitle')).waitFor();
  await app.captureScreen('import-refused');
  await chooseFile(t('imports.choosePdf'), 'Kai Tak main contract.pdf', readContract('v1'));
  await app.captureScreen('import-form');
  await app.pressControl(t('imports.import'));
  await app.captureScreen('import-form-invalid');
  await app.typeText(t('imports.institution'), 'Harbour Builders Ltd');
  await app.pressControl(t('documents.types.contract'), 'radio');
  await app.pressControl(t('imports.import'));
  await waitForResult();
  await app.captureScreen('import-result');

  await chooseFile(t('imports.importAnother'), 'Kai Tak main contract (1).pdf', readContract('v1'));
  await app.pressControl(t('imports.newVersion'), 'radio');
  await app.captureScreen('import-duplicate');
  await chooseFile(t('imports.changeFile'), 'Site diary.pdf', await createPdf(LONG_PDF_PAGES));
  await page.getByText('Site diary.pdf').waitFor();
  await app.pressControl(t('imports.import'));
  await app.captureScreen('import-progress', [390]);
  await app.pressControl(t('common.cancel'));

  await chooseFile(t('imports.changeFile'), 'Scan.pdf', await createPdf([[], []]));
  await page.getByText('Scan.pdf').waitFor();
  await app.typeText(t('imports.versionLabel'), 'Signed copy');
  await app.pressControl(t('common.back'));
  await app.captureScreen('import-leave');
  await app.pressControl(t('common.cancel'));
  await app.pressControl(t('imports.import'));
  await waitForResult();
  await app.captureScreen('import-no-text');

  await app.pressControl(t('common.back'));
  await page.getByText(t('imports.staysOnDevice')).waitFor({ state: 'detached' });
  await app.pressControl(t('common.documentTabs.library'), 'tab');
  await app.pressControl(/Kai Tak main contract/);
  await app.captureScreen('import-versions');
  await app.pressControl(t('imports.editDetails'));
  await app.captureScreen('import-edit');
  await app.pressControl(t('common.cancel'));
  await app.pressControl(t('documents.deleteDocument'));
  await app.captureScreen('import-delete');
  await app.pressControl(t('common.cancel'));
  await app.pressControl(t('documents.read'));
  await app.captureScreen('import-text-view');
  await app.pressControl(t('documents.reader.showPdf'));
  await page.frameLocator('iframe[title="PDF"]').getByText('Part 1 General').waitFor();
  await app.captureScreen('import-pdf-view');
});
