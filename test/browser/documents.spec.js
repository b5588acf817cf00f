import { expect, test } from '../helpers/browserFixtures';

// Only a real layout engine can show where a list has scrolled to.
test('the reader opens at its hit and keeps it in view through rotation', async ({ app, page }) => {
  await app.openTab('Documents');
  await app.typeText('Search documents', '"signed report"');
  await app.pressControl(/Sample Building Contract/);
  const hit = page.getByTestId('reader-text').getByText('signed report', { exact: true });
  await expect(hit).toBeInViewport();

  await app.resizeWindow(1180);
  await page.getByRole('button', { name: 'Bookmark to project' }).waitFor();
  await expect(hit).toBeInViewport();

  await app.pressControl('Contents');
  await app.typeText('Find a heading or number', 'definitions');
  await app.pressControl(/1\. Definitions/);
  await expect(page.getByRole('heading', { name: '1. Definitions' })).toBeInViewport();
});
