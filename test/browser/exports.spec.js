import { PDFDocument } from 'pdf-lib';
import { expect, test } from '../helpers/browserFixtures';

const NOTE_PARAGRAPH =
  '承建商須確保竹棚架在首次使用前，以及其後每隔不超過十四天，均由合資格的人檢查。'.repeat(4);

test('exports a Chinese note as a spreadsheet, a Word document and three A4 pages', async ({
  app,
  page,
  context,
}) => {
  const { t } = app;
  // The test prints the page itself, which an open print dialog prevents.
  await context.addInitScript('window.print = () => {};');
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

  for (const format of ['xlsx', 'docx']) {
    await app.pressControl(t(`exports.formats.${format}`), 'radio');
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      app.pressControl(t('common.export')),
    ]);
    expect(download.suggestedFilename()).toMatch(new RegExp(`^啟德 b A&B b .*\\.${format}$`));
  }
  await app.pressControl(t('exports.formats.pdf'), 'radio');
  const [reportPage] = await Promise.all([
    context.waitForEvent('page'),
    app.pressControl(t('common.export')),
  ]);

  await expect(reportPage.getByRole('heading', { level: 1 })).toHaveText('啟德 <b>A&B</b>');
  const pdf = await PDFDocument.load(await reportPage.pdf({ preferCSSPageSize: true }));
  expect(pdf.getPages().map((pdfPage) => Math.round(pdfPage.getHeight()))).toEqual([842, 842, 842]);
});
