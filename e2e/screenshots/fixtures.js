const path = require('node:path');
const { test: baseTest } = require('../support/fixtures');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
const ANIMATION_WAIT_MS = 500;

/** Adds `capture(name)`, which saves the page under the project's name. */
const test = baseTest.extend({
  capture: async ({ page }, runTest, { project }) => {
    await runTest(async name => {
      await page.mouse.move(0, 0);
      await page.waitForTimeout(ANIMATION_WAIT_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`),
      });
    });
  },
});

module.exports = { test };
