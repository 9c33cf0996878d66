import { normalizeNumber } from '../utils/phoneNumber';
import { foldText, getLeadingLetter } from '../utils/text';

/**
 * @typedef {object} ContactRecord
 * @property {string} id The device's contact id.
 * @property {string} displayName '' when the contact has no name.
 * @property {string} foldedName `displayName` without case or accents.
 * @property {string | null} photoUri
 * @property {boolean} isStarred
 * @property {{raw: string, normalized: string, label: string}[]} numbers As saved, so one number can repeat.
 */

/** @returns {ContactRecord} */
export const createContactRecord = (deviceContact, regionCode) => ({
  id: deviceContact.id,
  displayName: deviceContact.displayName,
  foldedName: foldText(deviceContact.displayName.trim()),
  photoUri: deviceContact.photoUri,
  isStarred: deviceContact.isStarred,
  numbers: deviceContact.numbers.map(({ raw, label }) => ({
    raw,
    normalized: normalizeNumber(raw, regionCode),
    label,
  })),
});

export const isRecordCurrent = (record, deviceContact) =>
  record.displayName === deviceContact.displayName &&
  record.photoUri === deviceContact.photoUri &&
  record.isStarred === deviceContact.isStarred &&
  record.numbers.length === deviceContact.numbers.length &&
  record.numbers.every(
    (number, index) =>
      number.raw === deviceContact.numbers[index].raw &&
      number.label === deviceContact.numbers[index].label,
  );

const compareNames = ({ foldedName: first }, { foldedName: second }) => {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
};

/** Sorts by name. Names that do not start with a letter come last. */
export const sortContacts = contacts => {
  const lettered = [];
  const others = [];
  for (const contact of contacts) {
    (getLeadingLetter(contact.foldedName) ? lettered : others).push(contact);
  }
  return lettered.sort(compareNames).concat(others.sort(compareNames));
};

/** Returns the distinct normalized numbers that a call can match. */
export const getNormalizedNumbers = contact =>
  [...new Set(contact.numbers.map(number => number.normalized))].filter(
    Boolean,
  );
