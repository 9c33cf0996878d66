const { defineConfig } = require('@playwright/test');

const PORT = Number(process.env.E2E_PORT ?? 8092);

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  outputDir: `test-results/${PORT}`,
  fullyParallel: true,
  workers: 2,
  timeout: 90000,
  expect: { timeout: 15000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
    },
  },
  webServer: {
    command: `node e2e/support/serveBuild.js ${PORT}`,
    cwd: __dirname,
    port: PORT,
  },
});
