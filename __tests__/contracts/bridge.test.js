import path from 'node:path';
import { createFakeTelecom } from '../../dev/FakeTelecom';
import {
  createTelecomService,
  TELECOM_EVENTS,
} from '../../src/services/telecom';
import {
  findMatches,
  KOTLIN_DIRECTORY,
  listFiles,
  readKotlinFiles,
  readText,
  ROOT_DIRECTORY,
} from './androidProject';

const EMITTER_METHODS = ['addListener', 'removeListeners'];

const moduleSource = readText(
  KOTLIN_DIRECTORY,
  'bridge/TelecomBridgeModule.kt',
);

const kotlinMethods = findMatches(
  moduleSource,
  /@ReactMethod\s+fun (\w+)\(([^)]*)\)/g,
).map(([name, parameters]) => ({
  name,
  types: findMatches(parameters, /: ([\w?]+)/g).flat(),
}));

const bridgeMethods = kotlinMethods.filter(
  ({ name }) => !EMITTER_METHODS.includes(name),
);

const kotlinArgumentCounts = Object.fromEntries(
  bridgeMethods.map(({ name, types }) => [name, types.length - 1]),
);

const kotlinEvents = findMatches(
  readText(KOTLIN_DIRECTORY, 'core/calls/BridgeEvents.kt'),
  /([A-Z_]+)\("(\w+)"\)/g,
).map(([constant, name]) => ({ constant, name }));

const getArgumentCounts = service =>
  Object.fromEntries(
    Object.entries(service)
      .filter(([name]) => name !== 'addListener')
      .map(([name, method]) => [name, method.length]),
  );

const readPayloadKeys = className => {
  const [[body]] = findMatches(
    readText(KOTLIN_DIRECTORY, 'core/calls/Payloads.kt'),
    new RegExp(`fun ${className}\\.toPayload.*?\\n(.*?)\\n\\)`, 'gs'),
  );
  return findMatches(body, /^ {4}"(\w+)" to/gm).flat();
};

describe('methods', () => {
  test('the adapter has the names and argument counts of the Kotlin module', () => {
    expect(getArgumentCounts(createTelecomService({}, {}))).toEqual(
      kotlinArgumentCounts,
    );
  });

  test('FakeTelecom has the names and argument counts of the Kotlin module', () => {
    expect(getArgumentCounts(createFakeTelecom().service)).toEqual(
      kotlinArgumentCounts,
    );
  });

  test.each(Object.entries(kotlinArgumentCounts))(
    'the adapter passes the arguments of %s on in order',
    (name, argumentCount) => {
      const nativeModule = { [name]: jest.fn() };
      const values = ['first', 'second'].slice(0, argumentCount);

      createTelecomService(nativeModule, {})[name](...values);

      expect(nativeModule[name].mock.calls).toEqual([values]);
    },
  );

  test('every Kotlin method takes its promise last', () => {
    expect(
      bridgeMethods.filter(({ types }) => types.at(-1) !== 'Promise'),
    ).toEqual([]);
  });

  test('the Kotlin module has the methods that NativeEventEmitter calls', () => {
    expect(kotlinMethods.map(({ name }) => name)).toEqual(
      expect.arrayContaining(EMITTER_METHODS),
    );
  });

  test('the entry point reads the module by its Kotlin name', () => {
    const [[name]] = findMatches(moduleSource, /MODULE_NAME = "(\w+)"/g);

    expect(readText(ROOT_DIRECTORY, 'index.js')).toContain(
      `const { ${name} } = NativeModules`,
    );
  });
});

describe('events', () => {
  test('the adapter lists the events that Kotlin declares', () => {
    expect(new Set(TELECOM_EVENTS)).toEqual(
      new Set(kotlinEvents.map(({ name }) => name)),
    );
  });

  test('Kotlin emits every event that it declares', () => {
    const emittedConstants = readKotlinFiles().flatMap(({ source }) =>
      findMatches(source, /emit\(BridgeEvent\.(\w+)/g).flat(),
    );

    expect(new Set(emittedConstants)).toEqual(
      new Set(kotlinEvents.map(({ constant }) => constant)),
    );
  });

  test('FakeTelecom emits every event', () => {
    const fakeDirectory = path.join(ROOT_DIRECTORY, 'dev/telecom');
    const emittedNames = listFiles(fakeDirectory, '.js')
      .map(filePath => readText(fakeDirectory, filePath))
      .flatMap(source => findMatches(source, /emit\(([^,)]*)/g).flat())
      .flatMap(firstArgument => findMatches(firstArgument, /'(\w+)'/g).flat());

    expect(emittedNames).toEqual(expect.arrayContaining(TELECOM_EVENTS));
  });
});

describe('payloads', () => {
  test('the audio state has the same fields in FakeTelecom and Kotlin', async () => {
    const audioState = await createFakeTelecom().service.getAudioState();

    expect(new Set(Object.keys(audioState))).toEqual(
      new Set(readPayloadKeys('AudioState')),
    );
  });

  test('a call has the same fields in FakeTelecom and Kotlin', async () => {
    const { service, remote } = createFakeTelecom();
    remote.setDefaultDialer(true);
    await remote.receiveCall({ number: '+12025550143', simSlot: 0 });

    const [call] = await service.getCalls();

    expect(new Set(Object.keys(call))).toEqual(
      new Set(readPayloadKeys('BridgeCall')),
    );
  });
});
