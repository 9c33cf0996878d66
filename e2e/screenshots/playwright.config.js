const path = require('node:path');
const baseConfig = require('../../playwright.config');

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

module.exports = {
  ...baseConfig,
  testDir: __dirname,
  testMatch: '*.capture.js',
  outputDir: path.join(__dirname, '../../test-results/screenshots'),
  projects: VIEWPORTS.flatMap(viewport =>
    ['light', 'dark'].map(colorScheme => ({
      name: `${viewport.width}-${colorScheme}`,
      use: { viewport, colorScheme, deviceScaleFactor: 2 },
    })),
  ),
};
