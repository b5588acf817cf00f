const { defineConfig } = require('@playwright/test');
const which = require('which');

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const DEVICE_LOCALES = { en: 'en-HK', 'zh-Hant': 'zh-HK', 'zh-Hans': 'zh-CN' };
const port = process.env.PORT ?? '8081';

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    BROWSER_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (executablePath) return executablePath;
  throw new Error(`None of ${BROWSER_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`);
}

module.exports = defineConfig({
  timeout: 300000,
  expect: { timeout: 30000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    actionTimeout: 30000,
    viewport: { width: 390, height: 844 },
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
  projects: [
    { name: 'flows', testDir: 'test/browser', use: { locale: DEVICE_LOCALES.en } },
    ...Object.entries(DEVICE_LOCALES).map(([language, locale]) => ({
      name: `screenshots-${language}`,
      testDir: 'test/screenshots',
      use: { locale },
    })),
  ],
  webServer: {
    command: 'npm run dev',
    url: `http://localhost:${port}/status`,
    reuseExistingServer: !process.env.CI,
    timeout: 300000,
  },
});
