import { mapValues } from 'es-toolkit/object';
import { isPlainObject } from 'es-toolkit/predicate';
import { MINUTES_PER_DAY } from '../../constants/limits';
import { INITIAL_CHOICE } from '../../screening/profileChoices';
import { PROFILE_IDS, TAGS } from '../../screening/profiles';
import { formatList } from '../../utils/text';

// These checks run on every stored record at launch, so they are plain
// predicates and not yup schemas, which are far slower.
const isString = value => typeof value === 'string';
const isBoolean = value => typeof value === 'boolean';
const isStringOrNull = value => value === null || isString(value);
const isTimestamp = value => value === null || Number.isSafeInteger(value);
const isIntegerUpTo = (value, maximum) =>
  Number.isInteger(value) && value >= 0 && value <= maximum;
const isArrayOf = (value, isItem) =>
  Array.isArray(value) && value.every(item => item !== null && isItem(item));
const isMapOf = (value, isItem) =>
  isPlainObject(value) && isArrayOf(Object.values(value), isItem);

// The Kotlin core refuses a policy with a choice or a rule out of range, and
// then screens no call.
const isChoice = choice =>
  PROFILE_IDS.includes(choice.profile) &&
  Number.isSafeInteger(choice.chosenAt) &&
  isTimestamp(choice.endsAt);

const isRule = rule =>
  isString(rule.id) &&
  PROFILE_IDS.includes(rule.profile) &&
  isArrayOf(rule.days, day => isIntegerUpTo(day, 6)) &&
  isIntegerUpTo(rule.startMinute, MINUTES_PER_DAY - 1) &&
  isIntegerUpTo(rule.endMinute, MINUTES_PER_DAY) &&
  isBoolean(rule.isEnabled);

const isNumber = number =>
  isString(number.raw) && isString(number.normalized) && isString(number.label);

const isContact = contact =>
  isString(contact.id) &&
  isString(contact.displayName) &&
  isString(contact.foldedName) &&
  isStringOrNull(contact.photoUri) &&
  isArrayOf(contact.numbers, isNumber);

const isEvent = event =>
  isString(event.id) &&
  isString(event.normalized) &&
  isString(event.receivedAt) &&
  !Number.isNaN(Date.parse(event.receivedAt)) &&
  ['allowed', 'rejected', 'bypassed'].includes(event.decision) &&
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
    isValid: addressBook =>
      isArrayOf(addressBook?.contacts, isContact) &&
      isStringOrNull(addressBook.regionCode),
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

/** The values of unreadable collections. Stored settings imply that Onboarding has ended. */
export const FALLBACK_DATA = {
  ...DEFAULT_DATA,
  settings: { ...DEFAULT_DATA.settings, onboardingDone: true },
};

export const formatCollectionLabels = names =>
  formatList(names.map(name => COLLECTIONS[name].label));
