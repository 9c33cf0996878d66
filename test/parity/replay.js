import { omit } from 'es-toolkit/object';
import { createFakeScreeningEngine } from '../../dev/telecom/FakeScreeningEngine';
import { getMatchKey } from '../../src/utils/phoneNumber';

/**
 * A call's decision and `eventCount`, the number of events that it recorded,
 * with that event's fields. `matchKey` replaces `normalized`, because the two
 * number libraries can disagree on the prefix of an invalid number.
 * @typedef {{decision: string, eventCount: number}} Outcome
 */

const describeEvent = event => ({
  ...omit(event, ['id', 'normalized']),
  matchKey: getMatchKey(event.normalized),
});

const screenCall = (engine, call) => {
  const { decision } = engine.screenCall(call);
  const events = engine.readEvents();
  engine.acknowledgeEvents(events.map(event => event.id));
  return {
    ...(events.length > 0 && describeEvent(events[0])),
    decision,
    eventCount: events.length,
  };
};

/**
 * Runs `steps` on the JavaScript engine, and returns them with an `outcome` on
 * each call.
 */
export const replaySteps = (steps, setTimeZone) => {
  const engine = createFakeScreeningEngine();
  return steps.map(step => {
    switch (step.type) {
      case 'screenCall':
        return { ...step, outcome: screenCall(engine, step.call) };
      case 'writePolicy':
      case 'writeTagTable':
        engine[step.type](step.json);
        return step;
      case 'recordEmergencyCall':
        engine.recordEmergencyCall(step.atMillis);
        return step;
      case 'setTimeZone':
        setTimeZone(step.timeZone);
        return step;
      case 'restartProcess':
        // The fake's memory stands for the files, which a restart keeps.
        return step;
      default:
        throw new Error(`Unknown step type "${step.type}".`);
    }
  });
};
