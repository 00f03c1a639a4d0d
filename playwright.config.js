const {defineConfig} = require('@playwright/test');
const which = require('which');

const port = process.env.PORT ?? '8091';
const baseURL = `http://127.0.0.1:${port}`;

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '*.e2e.js',
  timeout: 90000,
  expect: {timeout: 15000},
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL,
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'Asia/Jerusalem',
    viewport: {width: 390, height: 844},
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  webServer: {
    command: 'npm run dev',
    cwd: __dirname,
    env: {PORT: port},
    url: `${baseURL}/dev/index.bundle?platform=web&dev=true`,
    reuseExistingServer: !process.env.CI,
    timeout: 300000,
  },
});
