const fs = require('node:fs');
const path = require('node:path');
const Metro = require('metro');
const { PROJECT_ROOT, STYLESHEETS, renderPage } = require('./page');

const OUTPUT_DIRECTORY = path.resolve(
  PROJECT_ROOT,
  process.env.PREVIEW_OUTPUT_DIRECTORY ?? 'build/preview',
);

const copyProjectFile = (file, subdirectory) =>
  fs.cpSync(
    path.join(PROJECT_ROOT, file),
    path.join(OUTPUT_DIRECTORY, subdirectory, file),
  );

const buildPreview = async () => {
  const config = await Metro.loadConfig({
    config: path.join(__dirname, 'metro.config.js'),
  });
  const { code, assets } = await Metro.runBuild(config, {
    entry: 'dev/index.js',
    platform: 'web',
    dev: false,
    minify: false,
    assets: true,
  });
  STYLESHEETS.forEach(file => copyProjectFile(file, '.'));
  assets
    .flatMap(asset => asset.files)
    .forEach(file =>
      copyProjectFile(path.relative(PROJECT_ROOT, file), 'assets'),
    );
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, 'index.js'), code);
  fs.writeFileSync(
    path.join(OUTPUT_DIRECTORY, 'index.html'),
    renderPage(['/index.js']),
  );
  console.log(`Built the preview in ${OUTPUT_DIRECTORY}`);
};

buildPreview();
