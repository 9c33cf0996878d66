const fs = require('node:fs');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '../..');

// Relative to PROJECT_ROOT, and served under the same path.
const STYLESHEETS = [
  'dev/preview/page.css',
  'dev/preview/surfaces/surfaces.css',
  'dev/panel/layout.css',
  'dev/panel/controls.css',
];

/** Returns index.html with links to STYLESHEETS and a script for each URL. */
const renderPage = scriptUrls =>
  fs
    .readFileSync(path.join(__dirname, 'index.html'), 'utf8')
    .replace(
      '<!-- stylesheets -->',
      STYLESHEETS.map(file => `<link rel="stylesheet" href="/${file}" />`).join(
        '',
      ),
    )
    .replace(
      '<!-- scripts -->',
      scriptUrls.map(url => `<script src="${url}"></script>`).join(''),
    );

module.exports = { PROJECT_ROOT, STYLESHEETS, renderPage };
