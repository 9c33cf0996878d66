// Compiles the Kotlin core and runs its JUnit tests. An argument keeps only the
// test classes whose qualified name contains it: npm run test:kotlin -- Journal
require('@babel/register');
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { writeKotlinFixtures } = require('../test/parity/kotlinFixtures');
const {
  ROOT_DIRECTORY,
  compileWithCore,
  withBuildDirectory,
} = require('./kotlin/toolchain');

const TEST_DIRECTORY = path.join(ROOT_DIRECTORY, 'android/app/src/test/java');

const findTestClasses = nameFilter =>
  fs
    .readdirSync(TEST_DIRECTORY, { recursive: true })
    .filter(filePath => filePath.endsWith('Test.kt'))
    .map(filePath => filePath.replace(/\.kt$/, '').replaceAll(path.sep, '.'))
    .filter(className => className.includes(nameFilter))
    .sort();

const runTests = (testClasses, buildDirectory) => {
  writeKotlinFixtures(buildDirectory);
  const classpath = compileWithCore({
    sourceDirectory: TEST_DIRECTORY,
    buildDirectory,
    libraries: ['junit4.jar', 'hamcrest.jar'],
  });
  const { status } = spawnSync(
    'java',
    [
      `-Dringfence.fixtureDirectory=${buildDirectory}`,
      '-classpath',
      classpath,
      'org.junit.runner.JUnitCore',
      ...testClasses,
    ],
    { stdio: 'inherit' },
  );
  return status ?? 1;
};

const [nameFilter = ''] = process.argv.slice(2);
const testClasses = findTestClasses(nameFilter);
if (testClasses.length === 0) {
  throw new Error(`No test class name contains "${nameFilter}".`);
}
process.exitCode = withBuildDirectory(buildDirectory =>
  runTests(testClasses, buildDirectory),
);
