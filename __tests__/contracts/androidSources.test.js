import path from 'node:path';
import {
  findMatches,
  listFiles,
  readKotlinFiles,
  readText,
  readXml,
  ROOT_DIRECTORY,
  SOURCE_SETS_DIRECTORY,
} from './androidProject';

const RESOURCE_DIRECTORY = path.join(SOURCE_SETS_DIRECTORY, 'main/res');

// The template's text field background names AppCompat's resources.
const APPCOMPAT_RESOURCE = /\/abc_/;

const kotlinFiles = readKotlinFiles();
const resourcePaths = listFiles(RESOURCE_DIRECTORY, '.xml');

/** Returns `type/name` for each resource that the file defines for every configuration. */
const readDefinedResources = filePath => {
  const directory = path.dirname(filePath);
  if (directory === 'values') {
    const [resources] = readXml(RESOURCE_DIRECTORY, filePath).resources;
    return Object.entries(resources).flatMap(([type, elements]) =>
      elements.map(({ name }) => `${type}/${name}`),
    );
  }
  const source = readText(RESOURCE_DIRECTORY, filePath);
  return [
    `${directory.replace('-anydpi', '')}/${path.basename(filePath, '.xml')}`,
    ...findMatches(source, /"@\+(id\/\w+)"/g).flat(),
  ];
};

const findUndefinedResources = references => {
  const definedResources = resourcePaths.flatMap(readDefinedResources);
  return references.filter(name => !definedResources.includes(name));
};

const findKotlinFiles = pattern =>
  kotlinFiles
    .filter(({ source }) => pattern.test(source))
    .map(({ filePath }) => filePath.replaceAll(path.sep, '/'));

describe('resources', () => {
  test.each(resourcePaths)('%s is well-formed', filePath => {
    expect(() => readXml(RESOURCE_DIRECTORY, filePath)).not.toThrow();
  });

  test('every resource that Kotlin names exists', () => {
    const references = kotlinFiles
      .flatMap(({ source }) =>
        findMatches(source, /(?<![.\w])R\.(\w+)\.(\w+)/g),
      )
      .map(([type, name]) => `${type}/${name}`);

    expect(references).toContain('layout/lock_screen_cover');
    expect(findUndefinedResources(references)).toEqual([]);
  });

  test('every resource that the manifest or another resource names exists', () => {
    const references = ['../AndroidManifest.xml', ...resourcePaths]
      .map(filePath => readText(RESOURCE_DIRECTORY, filePath))
      .flatMap(source => findMatches(source, /[">]@(\w+\/\w+)/g).flat())
      .filter(name => !APPCOMPAT_RESOURCE.test(name));

    expect(references).toContain('mipmap/ic_launcher');
    expect(findUndefinedResources(references)).toEqual([]);
  });

  test('the launcher icon is adaptive, with a monochrome layer', () => {
    const icon = readXml(RESOURCE_DIRECTORY, 'mipmap-anydpi/ic_launcher.xml');

    expect(Object.keys(icon['adaptive-icon'][0])).toEqual([
      'background',
      'foreground',
      'monochrome',
    ]);
  });

  test('the launch background has a dark value', () => {
    const [{ color }] = readXml(
      RESOURCE_DIRECTORY,
      'values-night/colors.xml',
    ).resources;

    expect(color.map(({ name }) => name)).toContain('background');
  });
});

describe('Kotlin', () => {
  test('only Logging.kt, which omits exception messages, writes to the log', () => {
    expect(
      findKotlinFiles(/android\.util\.Log|println|printStackTrace/),
    ).toEqual(['Logging.kt']);
  });

  test.each(['MainActivity.kt', 'activity/LaunchRequests.kt'])(
    '%s, which reads intents from other apps, cannot answer or place a call',
    filePath => {
      expect(findKotlinFiles(/com\.ringfence\.telecom/)).not.toContain(
        filePath,
      );
    },
  );
});

describe('Gradle', () => {
  test('the only signing configuration in use is the release key', () => {
    const source = readText(ROOT_DIRECTORY, 'android/app/build.gradle');

    expect(findMatches(source, /signingConfigs\.(\w+)/g)).toEqual([
      ['release'],
    ]);
  });

  test('the app is edge-to-edge on every Android version', () => {
    expect(readText(ROOT_DIRECTORY, 'android/gradle.properties')).toMatch(
      /^edgeToEdgeEnabled=true$/m,
    );
  });
});
