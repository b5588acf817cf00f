import { expect, test } from '../helpers/browserFixtures';

test('a term found by its site name stays a favourite after a restart', async ({ app, page }) => {
  await app.resizeWindow(390);
  await app.typeText(app.t('dictionary.searchPlaceholder'), '石屎');
  await app.pressControl(/^concrete 混凝土/);
  await app.pressControl('Add to favourites');

  await app.restartApp();
  await app.pressControl('Favourites');

  await expect(page.getByText('Terms · 1')).toBeVisible();
});
