import { buildPolicy, buildTagTable } from '../../src/screening/snapshot';
import { DEFAULT_DATA } from '../../src/store/persistence/collections';
import { createFakeScreeningEngine } from './FakeScreeningEngine';

const NUMBER = '+16465550119';

/** Lets a call ring at time 0 without a snapshot, then writes one for Block All. */
const createEngineAfterUnscreenedCall = () => {
  const engine = createFakeScreeningEngine();
  const profile = [{ profile: 'blockAll', chosenAt: 0, endsAt: null }];
  const data = { ...DEFAULT_DATA, profile };
  engine.screenCall({ number: NUMBER, createdAt: 0 });
  engine.writeTagTable(JSON.stringify(buildTagTable(data)));
  engine.writePolicy(JSON.stringify(buildPolicy(data, 'US')));
  return engine;
};

test('the second delivery of a call that rang unscreened rings too', () => {
  const engine = createEngineAfterUnscreenedCall();
  const { decision } = engine.screenCall({ number: NUMBER, createdAt: 50 });
  expect(decision).toBe('allowed');
  expect(engine.readEvents()).toEqual([]);
});

test('the next call after an unscreened one is screened', () => {
  const engine = createEngineAfterUnscreenedCall();
  const { decision } = engine.screenCall({ number: NUMBER, createdAt: 1000 });
  expect(decision).toBe('rejected');
});
