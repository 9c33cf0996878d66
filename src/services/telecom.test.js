import { createTelecomService } from './telecom';

const METHOD_NAMES = Object.keys(createTelecomService({}, {})).filter(
  name => name !== 'addListener',
);

test.each(METHOD_NAMES)(
  '%s forwards its own arguments in order, and no others',
  async name => {
    const nativeModule = { [name]: jest.fn(async () => 'result') };
    const method = createTelecomService(nativeModule, {})[name];
    const args = ['first', 'second', 'third'];
    expect(await method(...args)).toBe('result');
    expect(nativeModule[name].mock.calls).toEqual([
      args.slice(0, method.length),
    ]);
  },
);

test('addListener returns the emitter’s subscription', () => {
  const subscription = { remove: () => {} };
  const emitter = { addListener: jest.fn(() => subscription) };
  const listener = () => {};
  const telecom = createTelecomService({}, emitter);
  expect(telecom.addListener('callAdded', listener)).toBe(subscription);
  expect(emitter.addListener).toHaveBeenCalledWith('callAdded', listener);
});

test('addListener refuses an unknown event', () => {
  const telecom = createTelecomService({}, {});
  expect(() => telecom.addListener('callAdd', () => {})).toThrow(
    'no event named "callAdd"',
  );
});
