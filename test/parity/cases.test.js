import { normalizeNumber } from '../../src/utils/phoneNumber';
import numberCases from '../cases/numbers.json';
import {
  createScheduleScenarios,
  createScreeningScenarios,
} from './caseScenarios';
import { replaySteps } from './replay';

describe('numbers.json', () => {
  test.each(numberCases)(
    '$raw in $regionCode is "$expected"',
    ({ raw, regionCode, expected }) => {
      expect(normalizeNumber(raw, regionCode)).toBe(expected);
    },
  );
});

describe.each([
  ['screening.json', createScreeningScenarios()],
  ['schedule.json', createScheduleScenarios()],
])('%s', (_, scenarios) => {
  test.each(scenarios)('$name', ({ steps }) => {
    const calls = replaySteps(steps, setTimeZone).filter(step => step.call);

    expect(calls.map(call => call.outcome)).toMatchObject(
      calls.map(call => call.expected),
    );
  });
});
