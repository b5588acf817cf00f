import fs from 'node:fs';
import { PACK_PATHS } from '../../scripts/lib/paths';
import { createMemoryFile, openMemoryFile } from '../../scripts/lib/sqlite';
import { test } from '../helpers/browserFixtures';

// The development pack has either the official series or the samples; these words find one in both.
const WAGE_QUERY = 'bar bender';
const COUNT_QUERY = 'blocks';
const SEARCH_DELAY_MS = 1000;
const SERIES_ROW_PATTERN = / · /;
const NEWER_DATA_MODE_PATTERN = /Newer data|較新數據|较新数据/;

async function openSeries(app, page, queryText) {
  await app.typeText(app.t('statistics.searchSeries'), queryText);
  await page.waitForTimeout(SEARCH_DELAY_MS);
  await page.getByRole('button', { name: SERIES_ROW_PATTERN }).first().click();
}

async function openCategory(app, category) {
  await app.openTab('Data');
  await app.pressControl(new RegExp(app.t(`statistics.categories.${category}`)));
}

async function scrubChart(app, page) {
  const { x, y, width, height } = await app
    .findControl(app.t('statistics.chartLabel'), 'slider')
    .boundingBox();
  await page.mouse.move(x + width * 0.4, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.6, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

test('statistics series', async ({ app, page }) => {
  const { t } = app;
  await app.openTab('Data');
  await app.resizeWindow(1180);
  await app.findControl(t('statistics.chartLabel'), 'slider').waitFor();
  await app.resizeWindow(390);
  await app.captureScreen('data-home');
  await openCategory(app, 'wages_employment');
  await app.captureScreen('data-list');
  await app.typeText(t('statistics.searchSeries'), 'zzz');
  await app.findControl(t('statistics.clearSearch')).waitFor();
  await app.captureScreen('data-no-match');
  await openSeries(app, page, WAGE_QUERY);
  await scrubChart(app, page);
  await app.captureScreen('series-line');
  await app.pressControl(t('statistics.adjustment.title'));
  await app.typeText(t('statistics.adjustment.amount'), '12,34x');
  await app.captureScreen('series-adjust-error');
  await app.typeText(t('statistics.adjustment.amount'), 'HK$1.25m');
  await app.captureScreen('series-adjust');
  await app.pressControl(new RegExp(`^${t('statistics.adjustment.from')}`));
  await app.captureScreen('series-period-picker');
  await app.pressControl(t('common.close'));
  await app.pressControl(t('common.close'));
  await app.pressControl(t('statistics.presets.custom'), 'radio');
  await app.captureScreen('series-range');
  await app.pressControl(t('statistics.range.apply'));
  await app.pressControl(t('statistics.views.values'));
  await app.captureScreen('series-views');
  await app.pressControl(t('statistics.views.yearChange'), 'radio');
  await app.pressControl(t('statistics.displays.bar'), 'radio');
  await app.captureScreen('series-change');
  await app.pressControl(t('statistics.displays.table'), 'radio');
  await app.captureScreen('series-table');
  await page.mouse.move(200, 600);
  await page.mouse.wheel(0, 900);
  await app.captureScreen('series-table-scrolled');
});

test('statistics comparison', async ({ app, page }) => {
  const { t } = app;
  await openCategory(app, 'wages_employment');
  await openSeries(app, page, WAGE_QUERY);
  await app.pressControl(t('statistics.compare.add'));
  for (let count = 1; count < 4; count += 1)
    await page.getByRole('checkbox', { checked: false }).first().click();
  await app.captureScreen('compare-picker');
  await app.typeText(t('statistics.searchSeries'), 'tender');
  await app.captureScreen('compare-picker-blocked');
  await app.pressControl(t('statistics.compare.done'));
  await scrubChart(app, page);
  await app.captureScreen('compare');
  await app.pressControl(t('statistics.views.values'));
  await app.pressControl(t('statistics.views.rebased'), 'radio');
  await app.pressControl(t('statistics.displays.table'), 'radio');
  await app.captureScreen('compare-table');
  await app.openTab('Data');
  await app.typeText(t('statistics.searchSeries'), 'tender');
  await app.pressControl(t('statistics.searchAll'));
  await openSeries(app, page, 'tender');
  await page.getByText(t('statistics.compare.startNew')).scrollIntoViewIfNeeded();
  await app.captureScreen('series-compare-blocked');
  await app.pressControl(t('statistics.compare.startNew'));
  await app.pressControl(t('statistics.compare.done'));
  await app.pressControl(new RegExp(`^${t('statistics.compare.remove', { name: '' }).trim()}`));
  await app.captureScreen('compare-empty');
});

test('statistics records', async ({ app, page }) => {
  const { t } = app;
  await openCategory(app, 'starts_completions');
  await openSeries(app, page, COUNT_QUERY);
  await scrubChart(app, page);
  await app.captureScreen('series-count');
  await app.findControl(t('statistics.chartLabel'), 'slider').click();
  await app.captureScreen('records');
});

test('statistics snapshot', async ({ app, page }) => {
  const { t } = app;
  await openCategory(app, 'tender_index');
  await openSeries(app, page, '1970');
  await app.pressControl(t('statistics.snapshot.take'));
  await app.typeText(t('projects.nameLabel'), 'Tower');
  await app.pressControl(t('projects.create'));
  await app.openTab('Data');
  await app.pressControl(t('common.back'));
  await app.pressControl(new RegExp(t('common.updatedOn', { date: '\\d.+' })));
  await app.pressControl(NEWER_DATA_MODE_PATTERN, 'radio');
  await app.pressControl(t('statistics.updateAll'));
  await app.openTab('Projects');
  await app.pressControl(/Tower/);
  await app.pressControl(t('projects.tabs.snapshots'), 'tab');
  await app.pressControl(new RegExp(t('projects.newerData')));
  await app.findControl(t('statistics.snapshot.openCurrent')).waitFor();
  await app.captureScreen('snapshot');
  await app.pressControl(t('statistics.snapshot.changesTab'), 'tab');
  await app.captureScreen('snapshot-changes');
  await app.pressControl(t('statistics.snapshot.frozenTab'), 'tab');
  await app.pressControl(t('statistics.snapshot.openCurrent'));
  await app.pressControl(t('statistics.presets.oneYear'), 'radio');
  await app.captureScreen('series-provisional');
});

test.describe('a pack with missing figures', () => {
  // The land category has no series, and the last month of each count series has no records.
  const DELETE_FIGURES = `
    PRAGMA foreign_keys = ON;
    DELETE FROM series WHERE category = 'land';
    DELETE FROM source_records WHERE period = (SELECT max(period) FROM source_records);
    UPDATE observations SET value = 0, record_count = 0
    WHERE record_count > 0 AND period > (SELECT max(period) FROM source_records)`;

  test.beforeEach(async ({ context }) => {
    const pack = await openMemoryFile(await createMemoryFile(fs.readFileSync(PACK_PATHS.development)));
    await pack.executeScript(DELETE_FIGURES);
    const body = Buffer.from(pack.exportBytes());
    await context.route(/content\.db/, (route) => route.fulfill({ body }));
  });

  test('statistics empty states', async ({ app, page, context }) => {
    const { t } = app;
    await openCategory(app, 'land');
    await page.getByText(t('statistics.noFiguresMessage')).waitFor();
    await app.captureScreen('data-no-figures');
    await context.setOffline(true);
    await app.pressControl(t('statistics.updateAll'));
    await page.getByText(t('sources.offlineSummary')).waitFor();
    await app.captureScreen('data-offline');
    await context.setOffline(false);
    await app.pressControl(t('common.back'));
    await app.pressControl(t('common.back'));
    await app.captureScreen('data-home-no-figures');
    await openCategory(app, 'starts_completions');
    await openSeries(app, page, COUNT_QUERY);
    await app.pressControl(new RegExp(t('statistics.records.showPeriod', { period: '.+' })));
    await page.getByText(t('statistics.records.emptyMessage')).waitFor();
    await app.captureScreen('records-empty');
  });
});
