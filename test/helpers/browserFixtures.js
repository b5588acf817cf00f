import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { PROJECT_DIRECTORY } from '../../scripts/lib/paths';
import { createI18n } from '../../src/locales/createI18n';
import { resolveLanguage } from '../../src/utils/localization';

const SCREEN_HEIGHTS = { 360: 740, 390: 844, 820: 1180, 1180: 820 };
const SCREENSHOT_WIDTHS = process.env.SCREENSHOT_WIDTHS?.split(',') ?? Object.keys(SCREEN_HEIGHTS);
const LAUNCH_TIMEOUT_MS = 240000;
const SETTLE_DURATION_MS = 450;

// Metro's activity indicator would cover the first tab.
function hideBundlerIndicator() {
  const styleSheet = new window.CSSStyleSheet();
  styleSheet.replaceSync('.__expo_fast_refresh { display: none !important; }');
  document.adoptedStyleSheets = [styleSheet];
}

function createAppDriver(page, language) {
  const findControl = (name, role = 'button') =>
    page.getByRole(role, { name, exact: typeof name === 'string' }).last();
  const waitForLaunch = () => page.getByRole('tab').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  const { t } = createI18n(language);
  const resizeWindow = (width) =>
    page.setViewportSize({ width: Number(width), height: SCREEN_HEIGHTS[width] });
  return {
    t,
    language,
    findControl,
    resizeWindow,
    waitForLaunch,
    /** `name` is the whole accessible name, or a regular expression. */
    pressControl: (name, role) => findControl(name, role).click(),
    typeText: (label, text) =>
      page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text),
    /** `tabName` is a name in src/navigation/tabs.js. */
    openTab: (tabName) => findControl(t(`common.tabs.${tabName}`), 'tab').click(),
    async restartApp() {
      await page.reload();
      await waitForLaunch();
    },
    /** Saves screenshots/<language>/<name>-<width>.png at each width; the app keeps its state as it resizes. */
    async captureScreen(name, widths = SCREENSHOT_WIDTHS) {
      const originalSize = page.viewportSize();
      for (const width of widths) {
        await resizeWindow(width);
        await page.waitForTimeout(SETTLE_DURATION_MS);
        await page.screenshot({
          path: path.join(PROJECT_DIRECTORY, 'screenshots', language, `${name}-${width}.png`),
        });
      }
      await page.setViewportSize(originalSize);
    },
  };
}

/** `app` is a freshly installed, launched app. Any console error fails the test. */
export const test = baseTest.extend({
  async app({ page, locale }, runTest) {
    const errorMessages = [];
    page.on('console', (message) => message.type() === 'error' && errorMessages.push(message.text()));
    page.on('pageerror', (error) => errorMessages.push(error.stack));
    // A bundle that does not build or load fails the test at once, not at the launch timeout.
    const launchFailure = new Promise((resolve, reject) => {
      page.on('pageerror', reject);
      page.on(
        'response',
        async (response) => response.status() >= 500 && reject(new Error(await response.text())),
      );
    });
    launchFailure.catch((error) => errorMessages.push(error.message));
    const app = createAppDriver(page, resolveLanguage(locale));
    await page.addInitScript(hideBundlerIndicator);
    await page.goto('/', { timeout: LAUNCH_TIMEOUT_MS });
    await Promise.race([app.waitForLaunch(), launchFailure]);
    await runTest(app);
    expect(errorMessages).toEqual([]);
  },
});

export { expect };
