import { mapValues } from 'es-toolkit/object';
import { isPlainObject } from 'es-toolkit/predicate';
import { INITIAL_CHOICE } from '../../screening/profileChoices';
import { PROFILE_IDS, TAGS } from '../../screening/profiles';

// These checks run on every stored record at launch, so they are plain
// predicates and not yup schemas, which are far slower.
const isString = value => typeof value === 'string';
const isBoolean = value => typeof value === 'boolean';
const isTimestamp = value => value === null || Number.isFinite(value);
const isArrayOf = (value, isItem) =>
  Array.isArray(value) && value.every(item => item !== null && isItem(item));
const isMapOf = (value, isItem) =>
  isPlainObject(value) && isArrayOf(Object.values(value), isItem);

const isChoice = choice =>
  PROFILE_IDS.includes(choice.profile) &&
  Number.isFinite(choice.chosenAt) &&
  isTimestamp(choice.endsAt);

const isRule = rule =>
  isString(rule.id) &&
  PROFILE_IDS.includes(rule.profile) &&
  isArrayOf(rule.days, Number.isInteger) &&
  Number.isInteger(rule.startMinute) &&
  Number.isInteger(rule.endMinute);

const isNumber = number => isString(number.raw) && isString(number.normalized);

const isContact = contact =>
  isString(contact.id) &&
  isString(contact.displayName) &&
  isString(contact.foldedName) &&
  isArrayOf(contact.numbers, isNumber);

const isEvent = event =>
  isString(event.id) &&
  isString(event.normalized) &&
  isString(event.receivedAt) &&
  PROFILE_IDS.includes(event.profile);

/**
 * The stored collections, which docs/formats.md describes. While a collection
 * with `isProtected` is unreadable, no commit replaces it until the owner resets it.
 */
export const COLLECTIONS = {
  profile: {
    label: 'profile',
    defaultValue: [INITIAL_CHOICE],
    isValid: choices =>
      isArrayOf(choices, isChoice) && choices.at(-1)?.endsAt === null,
  },
  schedule: {
    label: 'schedule',
    isProtected: true,
    defaultValue: [],
    isValid: rules => isArrayOf(rules, isRule),
  },
  settings: {
    label: 'settings',
    defaultValue: {
      theme: 'system',
      emergencyBypass: false,
      defaultSim: 'ask',
      notifyOnReject: true,
      onboardingDone: false,
      onboardingSkipped: false,
    },
    isValid: settings =>
      ['light', 'dark', 'system'].includes(settings?.theme) &&
      ['ask', 0, 1].includes(settings.defaultSim) &&
      isBoolean(settings.emergencyBypass) &&
      isBoolean(settings.notifyOnReject),
  },
  addressBook: {
    label: 'synced contacts',
    defaultValue: { regionCode: null, contacts: [] },
    isValid: addressBook => isArrayOf(addressBook?.contacts, isContact),
  },
  contactsSyncedAt: {
    label: 'last sync time',
    defaultValue: null,
    isValid: isTimestamp,
  },
  contactTags: {
    label: 'contact tags',
    isProtected: true,
    defaultValue: {},
    isValid: tags =>
      isMapOf(
        tags,
        ({ tag, numbers }) =>
          TAGS.includes(tag) && isArrayOf(numbers, isString),
      ),
  },
  numberTags: {
    label: 'number tags',
    isProtected: true,
    defaultValue: {},
    isValid: tags => isMapOf(tags, ({ tag }) => TAGS.includes(tag)),
  },
  screeningEvents: {
    label: 'screening history',
    isProtected: true,
    defaultValue: [],
    isValid: events => isArrayOf(events, isEvent),
  },
  recentsSeenAt: {
    label: 'Recents badge',
    defaultValue: 0,
    isValid: Number.isFinite,
  },
};

export const DEFAULT_DATA = mapValues(
  COLLECTIONS,
  collection => collection.defaultValue,
);
