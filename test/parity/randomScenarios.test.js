import { countBy } from 'es-toolkit/array';
import { PROFILE_IDS } from '../../src/screening/profiles';
import { createRandomScenarios } from './randomScenarios';
import { replaySteps } from './replay';

// The comparison with Kotlin proves little unless the calls reach every rule.
describe('the random scenarios', () => {
  let outcomes;

  beforeAll(() => {
    outcomes = createRandomScenarios()
      .flatMap(({ steps }) => replaySteps(steps, setTimeZone))
      .filter(step => step.call)
      .map(step => step.outcome);
  });

  test('have 10,000 calls', () => {
    expect(outcomes).toHaveLength(10000);
  });

  test.each([
    ...PROFILE_IDS.map(profile => ['profile', profile]),
    ['decision', 'allowed'],
    ['decision', 'rejected'],
    ['decision', 'bypassed'],
    ['callerTag', 'whitelist'],
    ['callerTag', 'blacklist'],
    ['callerTag', 'untagged'],
    ['exemption', 'emergencyNumber'],
    ['exemption', 'emergencyPeriod'],
    ['matchKey', ''],
    ['eventCount', 0],
  ])('have over 100 calls whose %s is %j', (field, value) => {
    const counts = countBy(outcomes, outcome => outcome[field]);

    expect(counts[value]).toBeGreaterThan(100);
  });
});
