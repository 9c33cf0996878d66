import fs from 'node:fs';
import path from 'node:path';
import numberCases from '../cases/numbers.json';
import {
  createScheduleScenarios,
  createScreeningScenarios,
} from './caseScenarios';
import { createRandomScenarios } from './randomScenarios';
import { replaySteps } from './replay';

const setProcessTimeZone = timeZone => {
  process.env.TZ = timeZone;
};

const expectJavaScriptOutcomes = ({ name, steps }) => ({
  name,
  steps: replaySteps(steps, setProcessTimeZone).map(({ outcome, ...step }) => ({
    ...step,
    expected: outcome,
  })),
});

/** Writes the files that the Kotlin tests read through ParityFixtures.kt. */
export const writeKotlinFixtures = outputDirectory => {
  const writeFixture = (fileName, data) =>
    fs.writeFileSync(
      path.join(outputDirectory, fileName),
      JSON.stringify(data),
    );

  writeFixture('numbers.json', numberCases);
  writeFixture('scenarios.json', [
    ...createScreeningScenarios(),
    ...createScheduleScenarios(),
    ...createRandomScenarios().map(expectJavaScriptOutcomes),
  ]);
};
