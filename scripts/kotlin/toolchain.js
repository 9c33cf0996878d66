const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const CORE_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'android/app/src/main/java/com/ringfence/core',
);
const JAR_DIRECTORY = process.env.KOTLIN_JAR_DIRECTORY ?? '/usr/share/java';
const CORE_LIBRARIES = ['gson.jar', 'libphonenumber.jar'];

const COMPILER_OPTIONS = [
  // Newer JDK methods are missing on Android API 30, so using one must not compile.
  '-Xjdk-release=8',
  // The Android build also turns lambdas into classes.
  '-Xlambdas=class',
  '-Xsam-conversions=class',
  '-include-runtime',
  '-no-reflect',
];

const resolveJar = jarName => {
  const jarPath = path.join(JAR_DIRECTORY, jarName);
  if (!fs.existsSync(jarPath)) {
    throw new Error(
      `${jarPath} does not exist. Set KOTLIN_JAR_DIRECTORY to the directory that holds ${jarName}.`,
    );
  }
  return jarPath;
};

/** Calls `action` with a new directory under build/, and deletes it afterwards. */
const withBuildDirectory = action => {
  const parentDirectory = path.join(ROOT_DIRECTORY, 'build');
  fs.mkdirSync(parentDirectory, { recursive: true });
  const buildDirectory = fs.mkdtempSync(path.join(parentDirectory, 'kotlin-'));
  try {
    return action(buildDirectory);
  } finally {
    fs.rmSync(buildDirectory, { recursive: true, force: true });
  }
};

/** Compiles the core and `sourceDirectory` as one module, and returns the runtime classpath. */
const compileWithCore = ({
  sourceDirectory,
  buildDirectory,
  libraries = [],
}) => {
  const jarPaths = [...CORE_LIBRARIES, ...libraries].map(resolveJar);
  const outputPath = path.join(buildDirectory, 'classes.jar');
  execFileSync(
    'kotlinc',
    [
      ...COMPILER_OPTIONS,
      '-classpath',
      jarPaths.join(path.delimiter),
      '-d',
      outputPath,
      CORE_DIRECTORY,
      sourceDirectory,
    ],
    { stdio: 'inherit' },
  );
  return [outputPath, ...jarPaths].join(path.delimiter);
};

module.exports = { ROOT_DIRECTORY, compileWithCore, withBuildDirectory };
