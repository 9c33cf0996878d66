import { mapValues } from 'es-toolkit/object';
import {
  getCallerIndex,
  identifyCaller,
} from '../../../src/screening/callerIndex';
import { DEFAULT_DATA } from '../../../src/store/persistence/collections';

export const NUMBERS = ['+14155550101', '+14155550102', '+442079460103'];
export const RULE_IDS = ['morning', 'night'];

export const getTag = (data, number) =>
  identifyCaller(getCallerIndex(data), number).tag;

/** Flattens what the owner can change. A tag's key is its number, and a rule's its id. */
export const readValues = data => ({
  profile: data.profile[0].profile,
  emergencyBypass: data.settings.emergencyBypass,
  notifyOnReject: data.settings.notifyOnReject,
  ...Object.fromEntries(NUMBERS.map(number => [number, getTag(data, number)])),
  ...Object.fromEntries(
    RULE_IDS.map(ruleId => [
      ruleId,
      data.schedule.find(({ id }) => id === ruleId)?.profile ?? null,
    ]),
  ),
});

const DEFAULT_VALUES = readValues(DEFAULT_DATA);

/**
 * What the next launch may load: for each key the last confirmed value, or one
 * that was attempted since, because its write may have taken effect.
 */
export const createModel = () => {
  const allowedValues = mapValues(DEFAULT_VALUES, value => [value]);
  let requiredEventIds = [];
  let allowedEventIds = [];

  const attemptValues = values =>
    Object.keys(values).forEach(key => allowedValues[key].push(values[key]));

  const confirmValues = values =>
    Object.assign(
      allowedValues,
      mapValues(values, value => [value]),
    );

  return {
    attemptValues,
    confirmValues,

    recordEvent: id => {
      requiredEventIds.push(id);
      allowedEventIds.push(id);
    },

    attemptDeletion: () => {
      attemptValues(DEFAULT_VALUES);
      requiredEventIds = [];
    },

    confirmDeletion: () => {
      confirmValues(DEFAULT_VALUES);
      allowedEventIds = [];
    },

    /** The launch shows these values to the owner, which confirms them. */
    verifyValues: data => {
      const values = readValues(data);
      const unexpectedEntries = Object.entries(values).filter(
        ([key, value]) => !allowedValues[key].includes(value),
      );
      expect(unexpectedEntries).toEqual([]);
      expect(data.unreadableNames).toEqual([]);
      confirmValues(values);
    },

    verifyEvents: events => {
      const ids = events.map(event => event.id);
      expect(ids).toEqual([...new Set(ids)]);
      expect(ids).toEqual(expect.arrayContaining(requiredEventIds));
      expect(allowedEventIds).toEqual(expect.arrayContaining(ids));
    },
  };
};
