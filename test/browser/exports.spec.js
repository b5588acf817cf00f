import { PDFDocument } from 'pdf-lib';
import { expect, test } from '../helpers/browserFixtures';

const NOTE_PARAGRAPH =
  '承建商須確保竹棚架在首次使用前，以及其後每隔不超過十四天，均由合資格的人檢查。'.repeat(4);

test('prints a three-page Chinese note on A4 with no blank page', async ({ app, page, context }) => {
  const { t } = app;
  await app.openTab('Projects');
  await app.pressControl(t('projects.newProject'));
  await app.typeText(t('projects.nameLabel'), '啟德 <b>A&B</b>');
  await app.pressControl(t('projects.create'));
  await app.pressControl(new RegExp(t('projects.tabs.notes')), 'tab');
  await app.pressControl(t('projects.newNote'));
  await app.typeText(t('common.noteLabel'), Array(24).fill(NOTE_PARAGRAPH).join('\n'));
  await app.pressControl(t('common.save'));
  await app.pressControl(t('common.export'));
  await page.getByText(t('exports.selectedCount', { count: 1 })).waitFor();

  const [reportPage] = await Promise.all([
    context.waitForEvent('page'),
    app.pressControl(t('common.export')),
  ]);

  await expect(reportPage.getByRole('heading', { level: 1 })).toHaveText('啟德 <b>A&B</b>');
  const pdf = await PDFDocument.load(await reportPage.pdf({ preferCSSPageSize: true }));
  expect(pdf.getPages().map((pdfPage) => Math.round(pdfPage.getHeight()))).toEqual([842, 842, 842]);
});
