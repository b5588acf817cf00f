import { test } from '../helpers/browserFixtures';
import { serveChangedPack } from '../helpers/serveChangedPack';

test('directory', async ({ app, page }) => {
  const { t } = app;
  const searchCompanies = (text) => app.typeText(t('directory.searchPlaceholder'), text);
  await app.openTab('Directory');
  await page
    .getByText(/LIMITED/)
    .first()
    .waitFor();
  await app.captureScreen('directory-list');
  await searchCompanies('zzzz');
  await app.captureScreen('directory-no-match');
  await app.pressControl(t('directory.filters.trade'));
  await app.captureScreen('directory-filter');
  await app.pressControl(t('directory.trades.generalBuilding'), 'radio');
  await searchCompanies('constr');
  await app.captureScreen('directory-search');

  await page
    .getByRole('button', { name: /CONSTRUCTION/ })
    .nth(1)
    .click();
  await app.captureScreen('company-empty');
  await app.pressControl(t('common.addFavourite'));
  await app.pressControl(t('directory.addContact'));
  await app.typeText(t('directory.fields.name'), 'Site office');
  await app.typeText(t('directory.fields.role'), 'Tender enquiries');
  await app.typeText(t('directory.fields.phone'), '2123 45ab');
  await app.typeText(t('directory.fields.email'), 'tenders@example');
  await app.pressControl(t('common.save'));
  await app.captureScreen('company-contact-errors');
  await app.typeText(t('directory.fields.phone'), '(+852) 2123 4567');
  await app.typeText(t('directory.fields.email'), 'tenders@example.com');
  await app.pressControl(t('common.save'));
  await app.pressControl(t('directory.addNote'));
  await app.typeText(t('common.noteLabel'), 'Invite to the podium tender. 報價有效期 90 日。');
  await app.captureScreen('company-note');
  await app.pressControl(t('common.save'));
  await app.captureScreen('company');
  await app.pressControl(t('directory.deleteNamed', { name: 'Site office' }));
  await app.captureScreen('company-delete-contact');
  await app.pressControl(t('common.cancel'));
  await app.pressControl(t('common.back'));
  await app.captureScreen('directory-overview');
});

test.describe('without the register', () => {
  test.beforeEach(({ context }) => serveChangedPack(context, 'DELETE FROM companies'));

  test('directory', async ({ app }) => {
    await app.openTab('Directory');
    await app.findControl(app.t('directory.updateSources')).waitFor();
    await app.captureScreen('directory-empty');
  });
});

test.describe('with a company that has left the register', () => {
  const sql = 'UPDATE companies SET is_listed = 0 WHERE sort_key = (SELECT min(sort_key) FROM companies)';
  test.beforeEach(({ context }) => serveChangedPack(context, sql));

  test('directory', async ({ app, page }) => {
    await app.openTab('Directory');
    const badge = page.getByText(app.t('directory.unlisted'), { exact: true });
    await badge.waitFor();
    await app.captureScreen('directory-unlisted');
    await badge.click();
    await page.getByText(app.t('directory.unlistedMessage')).waitFor();
    await app.captureScreen('company-unlisted');
  });
});
