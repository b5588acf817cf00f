import { getSamplePdfPath } from '../../dev/samples/samplePdfs';
import { expect, test } from '../helpers/browserFixtures';

test('acceptance 7: a word of an imported PDF opens its page, also after a restart', async ({
  app,
  page,
}) => {
  await app.openTab('Documents');
  const chooserPromise = page.waitForEvent('filechooser');
  await app.pressControl('Import PDF');
  await (await chooserPromise).setFiles(getSamplePdfPath('sample-contract-v1'));
  await app.typeText('Title', 'Kai Tak main contract');
  await app.typeText('Institution', 'Harbour Builders');
  await app.typeText('Version label', 'v1');
  await app.pressControl('Import');
  await expect(page.getByText('Added to your library and ready to search.')).toBeVisible();

  await app.restartApp();
  await app.openTab('Documents');
  await app.typeText('Search documents', '"full reinstatement value"');
  await app.pressControl(/Insurance.*Kai Tak main contract.*v1.*Page 5/);
  await app.pressControl('PDF');

  await expect(page.getByText('Page 5 of 5')).toBeVisible();
  await expect(page.frameLocator('iframe[title="PDF"]').getByText(/full reinstatement/)).toBeInViewport();
});
