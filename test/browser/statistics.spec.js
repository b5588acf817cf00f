import { expect, test } from '../helpers/browserFixtures';

test('dragging across a chart reads out earlier periods, and its series exports', async ({ app, page }) => {
  await app.openTab('Data');
  await app.pressControl(/Tender price indices/);
  await app.pressControl(/Building Services Tender Price Index/);
  const chart = app.findControl('Chart', 'slider');
  const latestYear = Number.parseInt(await chart.getAttribute('aria-valuetext'), 10);

  await chart.hover();
  await page.mouse.down();
  await chart.hover({ position: { x: 120, y: 120 } });
  await chart.hover({ position: { x: 10, y: 120 } });
  await page.mouse.up();
  await expect(chart).toHaveAttribute('aria-valuetext', new RegExp(`^${latestYear - 10} Q`));

  const downloadPromise = page.waitForEvent('download');
  await app.pressControl('Export');
  expect((await downloadPromise).suggestedFilename()).toBe('Building Services Tender Price Index.xlsx');
});
