import { test } from '../helpers/browserFixtures';
import { serveChangedPack } from '../helpers/serveChangedPack';

test.use({ permissions: ['geolocation'], geolocation: { latitude: 22.329, longitude: 114.195 } });

test('map', async ({ app, page }) => {
  const { t } = app;
  await app.resizeWindow(1180);
  await app.openTab('Map');
  await page.getByText(t('map.tilesUnavailable')).waitFor();
  await app.captureScreen('map', [1180]);
  await app.resizeWindow(390);
  await page.waitForTimeout(500);
  await app.pressControl(t('map.showTerritory'));
  await app.captureScreen('map', [360, 390, 820]);

  await app.pressControl(t('map.openList'));
  await app.captureScreen('map-list');
  await app.typeText(t('map.searchPlaceholder'), 'zzzz');
  await app.captureScreen('map-no-match');
  await app.typeText(t('map.searchPlaceholder'), 'Kai Tak');
  await app.pressControl(/New Acute Hospital, Kai Tak|啟德新急症醫院|启德新急症医院/);
  await app.captureScreen('map-site');
  await app.pressControl(t('map.adjustLocation'));
  await app.pressControl(t('map.nudge.east'));
  await app.captureScreen('map-adjust');
  await app.pressControl(t('map.done'));
  await app.pressControl(t('map.centreOnMe'));
  await app.captureScreen('map-adjusted');

  await app.pressControl(t('map.addLocation'));
  await app.typeText(t('map.labelField'), 'Kai Tak Area 2B');
  await app.pressControl(t('map.linkOptionalDocument'));
  await app.typeText(t('map.documentSearchPlaceholder'), 'sample');
  await app.captureScreen('map-document-picker');
  await page.getByRole('radio').first().click();
  await app.captureScreen('map-new-location');
  await app.pressControl(t('common.save'));
  await app.pressControl(t('map.done'));
  await app.captureScreen('map-user-location');
  await app.pressControl(t('map.deleteLocation'));
  await app.captureScreen('map-delete');
});

test.describe('with sites that share a point', () => {
  const sql = `
    DELETE FROM places WHERE id NOT IN (SELECT id FROM places ORDER BY id LIMIT 3);
    UPDATE places SET lat = 22.32, lng = 114.18`;
  test.beforeEach(({ context }) => serveChangedPack(context, sql));

  test('map', async ({ app, page }) => {
    await app.openTab('Map');
    await app.pressControl(app.t('map.cluster', { count: 3 }));
    await page.getByText(app.t('map.sharedPoint')).waitFor();
    await app.captureScreen('map-shared-point');
  });
});
