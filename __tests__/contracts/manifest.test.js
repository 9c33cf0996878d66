import fs from 'node:fs';
import path from 'node:path';
import { name as appName } from '../../app.json';
import { dependencies } from '../../package.json';
import {
  KOTLIN_DIRECTORY,
  readText,
  readXml,
  ROOT_DIRECTORY,
  SOURCE_SETS_DIRECTORY,
} from './androidProject';

const COMPONENT_TAGS = [
  'activity',
  'activity-alias',
  'service',
  'receiver',
  'provider',
];
const INTERNET = 'android.permission.INTERNET';
const DIAL = 'android.intent.action.DIAL';
const VIEW = 'android.intent.action.VIEW';
const DEFAULT = 'android.intent.category.DEFAULT';

const readManifest = (...segments) =>
  readXml(...segments, 'AndroidManifest.xml').manifest[0];

const getNames = (elements = []) => elements.map(({ name }) => name);

const getComponents = ({ application: [element] = [{}] }) =>
  COMPONENT_TAGS.flatMap(tag => element[tag] ?? []);

const getIntentFilters = component =>
  component['intent-filter'].map(filter => ({
    actions: getNames(filter.action),
    categories: getNames(filter.category),
    data: filter.data,
  }));

const manifest = readManifest(SOURCE_SETS_DIRECTORY, 'main');
const [application] = manifest.application;
const components = getComponents(manifest);

const findComponent = className =>
  components.find(({ name }) => name.endsWith(`.${className}`));

describe('the dialer role', () => {
  const filters = getIntentFilters(findComponent('MainActivity'));

  test('the activity handles DIAL without a number', () => {
    expect(filters).toContainEqual({ actions: [DIAL], categories: [DEFAULT] });
  });

  test('the activity handles DIAL and links with a tel: number', () => {
    expect(filters).toContainEqual({
      actions: [DIAL, VIEW],
      categories: [DEFAULT, 'android.intent.category.BROWSABLE'],
      data: [{ scheme: 'tel' }],
    });
  });

  test('the in-call service provides the call screen and leaves ringing to Android', () => {
    expect(findComponent('RingfenceInCallService')).toMatchObject({
      'meta-data': [
        { name: 'android.telecom.IN_CALL_SERVICE_UI', value: 'true' },
      ],
      'intent-filter': [
        { action: [{ name: 'android.telecom.InCallService' }] },
      ],
    });
  });

  test('the screening service has its action', () => {
    const service = findComponent('RingfenceScreeningService');

    expect(getIntentFilters(service)[0].actions).toEqual([
      'android.telecom.CallScreeningService',
    ]);
  });
});

describe('components', () => {
  test('only the main activity is open to other apps', () => {
    const exportedComponents = components
      .filter(({ exported }) => exported !== 'false')
      .map(({ name, exported, permission }) => [name, exported, permission]);

    expect(exportedComponents).toEqual([
      ['.MainActivity', 'true', undefined],
      [
        '.telecom.RingfenceInCallService',
        'true',
        'android.permission.BIND_INCALL_SERVICE',
      ],
      [
        '.telecom.RingfenceScreeningService',
        'true',
        'android.permission.BIND_SCREENING_SERVICE',
      ],
    ]);
  });

  test('the main activity does not show over the lock screen by default', () => {
    expect(findComponent('MainActivity')).not.toHaveProperty('showWhenLocked');
  });

  test('nothing runs before the first unlock, when storage is unavailable', () => {
    expect(
      [application, ...components].filter(element => element.directBootAware),
    ).toEqual([]);
  });

  test.each(getNames([application, ...components]))(
    'the class %s exists',
    name => {
      const segments = name.split('.').slice(1);
      const packageName = ['com.ringfence', ...segments.slice(0, -1)].join('.');

      const source = readText(KOTLIN_DIRECTORY, `${segments.join('/')}.kt`);

      expect(source).toContain(`package ${packageName}\n`);
      expect(source).toContain(`\nclass ${segments.at(-1)} :`);
    },
  );

  test('the activity starts the component that index.js registers', () => {
    expect(readText(KOTLIN_DIRECTORY, 'MainActivity.kt')).toContain(
      `getMainComponentName(): String = "${appName}"`,
    );
  });
});

describe('privacy', () => {
  test('the app declares only the permissions that it uses', () => {
    expect(getNames(manifest['uses-permission'])).toEqual([
      'android.permission.CALL_PHONE',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.READ_CALL_LOG',
      'android.permission.READ_CONTACTS',
      'android.permission.READ_PHONE_STATE',
      'android.permission.USE_FULL_SCREEN_INTENT',
      'android.permission.WAKE_LOCK',
    ]);
  });

  test('the release build removes INTERNET', () => {
    expect(
      readManifest(SOURCE_SETS_DIRECTORY, 'release')['uses-permission'],
    ).toEqual([{ name: INTERNET, node: 'remove' }]);
  });

  test('the debug build can reach Metro', () => {
    expect(
      readManifest(SOURCE_SETS_DIRECTORY, 'debug')['uses-permission'],
    ).toEqual([{ name: INTERNET }]);
  });

  test('backup is off', () => {
    expect(application).toMatchObject({
      allowBackup: 'false',
      fullBackupContent: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])(
    '%s excludes every domain',
    section => {
      const [rules] = readXml(
        SOURCE_SETS_DIRECTORY,
        'main/res/xml/data_extraction_rules.xml',
      )['data-extraction-rules'];
      const domains = ['root', 'file', 'database', 'sharedpref', 'external'];

      expect(rules[section]).toEqual([
        { exclude: domains.map(domain => ({ domain, path: '.' })) },
      ]);
    },
  );
});

describe('native dependencies', () => {
  const libraries = Object.keys(dependencies)
    .map(name => ({
      name,
      directory: path.join(
        ROOT_DIRECTORY,
        'node_modules',
        name,
        name === 'react-native' ? 'ReactAndroid' : 'android',
        'src/main',
      ),
    }))
    .filter(({ directory }) =>
      fs.existsSync(path.join(directory, 'AndroidManifest.xml')),
    );

  test.each(libraries)('$name adds no permission', ({ directory }) => {
    expect(getNames(readManifest(directory)['uses-permission'])).toEqual([]);
  });

  test.each(libraries)('$name exports no component', ({ directory }) => {
    expect(
      getComponents(readManifest(directory)).filter(
        ({ exported }) => exported === 'true',
      ),
    ).toEqual([]);
  });
});
