// Builds the release bundle as Gradle does, checks that it holds no development
// code, and compiles it with Hermes. Needs no Android SDK.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/android');
const BUNDLE_PATH = path.join(OUTPUT_DIRECTORY, 'index.android.js');
const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`;
const BYTECODE_PATH = path.join(OUTPUT_DIRECTORY, 'index.android.bundle');

const FORBIDDEN_SOURCE = /^dev\/|(^|\/)node_modules\/react-native-web\//;

const HERMES_COMPILERS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const getPackageDirectory = name =>
  path.dirname(require.resolve(`${name}/package.json`));

const runCommand = (command, commandArguments) =>
  execFileSync(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });

const buildBundle = () =>
  runCommand(process.execPath, [
    path.join(getPackageDirectory('react-native'), 'cli.js'),
    'bundle',
    '--platform=android',
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${BUNDLE_PATH}`,
    `--sourcemap-output=${SOURCE_MAP_PATH}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, 'res')}`,
  ]);

/** Returns paths relative to the project root, with forward slashes. */
const readBundledSources = () =>
  JSON.parse(fs.readFileSync(SOURCE_MAP_PATH, 'utf8')).sources.map(source =>
    path
      .relative(ROOT_DIRECTORY, path.resolve(ROOT_DIRECTORY, source))
      .replaceAll(path.sep, '/'),
  );

const checkSources = sources => {
  // With paths in another form, FORBIDDEN_SOURCE would match nothing.
  if (!sources.includes('index.js')) {
    throw new Error(`${SOURCE_MAP_PATH} does not list index.js.`);
  }
  const forbiddenSources = sources.filter(source =>
    FORBIDDEN_SOURCE.test(source),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The release bundle holds development code:\n${forbiddenSources.join('\n')}`,
    );
  }
};

const compileBundle = () =>
  runCommand(
    path.join(
      getPackageDirectory('hermes-compiler'),
      'hermesc',
      HERMES_COMPILERS[process.platform],
    ),
    [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      '-out',
      BYTECODE_PATH,
      BUNDLE_PATH,
    ],
  );

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildBundle();
const sources = readBundledSources();
checkSources(sources);
compileBundle();

const megabytes = (fs.statSync(BYTECODE_PATH).size / 1e6).toFixed(2);
console.log(
  `${path.relative(ROOT_DIRECTORY, BYTECODE_PATH)}: ${megabytes} MB of bytecode from ${sources.length} modules, none from dev/ or react-native-web.`,
);
