import memoizeOne from 'memoize-one';
import { getExtensionDigits } from '../utils/dialableNumber';
import { getMatchKey } from '../utils/phoneNumber';

/**
 * One reason to give a number a tag.
 * @typedef {{normalized: string, tag: CallerTag, contactId: string | null}} IndexEntry
 */

const TAG_RANK = { whitelist: 0, blacklist: 1, untagged: 2 };
const SUFFIX_MATCH_PENALTY = 10;
const NUMBER_TAG_PENALTY = 100;

const getRank = (entry, normalized) =>
  (entry.contactId === null ? NUMBER_TAG_PENALTY : 0) +
  (entry.normalized === normalized ? 0 : SUFFIX_MATCH_PENALTY) +
  TAG_RANK[entry.tag];

/**
 * Applies the precedence among entries that share a match key: contact before
 * number tag, then exact before suffix, then whitelist, blacklist, untagged.
 */
export const selectEntry = (entries, normalized) => {
  let best = entries[0];
  for (let index = 1; index < entries.length; index += 1) {
    if (getRank(entries[index], normalized) < getRank(best, normalized)) {
      best = entries[index];
    }
  }
  return best;
};

const addEntry = (entriesByKey, entry) => {
  if (entry.normalized === '') {
    return;
  }
  const key = getMatchKey(entry.normalized);
  const entries = entriesByKey.get(key);
  if (entries) {
    entries.push(entry);
  } else {
    entriesByKey.set(key, [entry]);
  }
};

export const indexContactsById = memoizeOne(contacts => {
  const contactsById = new Map();
  contacts.forEach(contact => contactsById.set(contact.id, contact));
  return contactsById;
});

// Every contact is indexed as untagged, so that a tag change does not rebuild
// this index. A tagged contact's entry in indexTags outranks it.
const indexContactNumbers = memoizeOne(contacts => {
  const entriesByKey = new Map();
  contacts.forEach(({ id, numbers }) =>
    numbers.forEach(({ normalized }) =>
      addEntry(entriesByKey, { normalized, tag: 'untagged', contactId: id }),
    ),
  );
  return entriesByKey;
});

export const indexTags = (contactTags, numberTags) => {
  const entriesByKey = new Map();
  Object.keys(contactTags).forEach(contactId => {
    const { tag, numbers } = contactTags[contactId];
    numbers.forEach(normalized =>
      addEntry(entriesByKey, { normalized, tag, contactId }),
    );
  });
  Object.keys(numberTags).forEach(normalized => {
    const { tag } = numberTags[normalized];
    addEntry(entriesByKey, { normalized, tag, contactId: null });
  });
  return entriesByKey;
};

const createCallerIndex = memoizeOne((contacts, contactTags, numberTags) => ({
  contactsById: indexContactsById(contacts),
  contactEntries: indexContactNumbers(contacts),
  tagEntries: indexTags(contactTags, numberTags),
}));

/** Returns the same index until the contacts or the tags change. */
export const getCallerIndex = ({ addressBook, contactTags, numberTags }) =>
  createCallerIndex(addressBook.contacts, contactTags, numberTags);

export const getEntries = ({ tagEntries, contactEntries }, matchKey) =>
  (tagEntries.get(matchKey) ?? []).concat(contactEntries.get(matchKey) ?? []);

/** @returns {IndexEntry | null} The entry that decides the tag of `normalized`. */
export const findEntry = (callerIndex, normalized) => {
  const entries = getEntries(callerIndex, getMatchKey(normalized));
  return entries.length > 0 ? selectEntry(entries, normalized) : null;
};

/** @returns {{contact: ContactRecord | null, label: string, tag: CallerTag}} */
export const identifyCaller = (callerIndex, normalized) => {
  const entry = findEntry(callerIndex, normalized);
  const contact = callerIndex.contactsById.get(entry?.contactId) ?? null;
  const number = contact?.numbers.find(
    candidate => candidate.normalized === entry.normalized,
  );
  return { contact, label: number?.label ?? '', tag: entry?.tag ?? 'untagged' };
};

/**
 * Among contacts that share a number, such as a switchboard's, returns the one
 * saved with the extension that `dialString` dials, or null.
 */
export const findContactByExtension = (callerIndex, normalized, dialString) => {
  const extension = getExtensionDigits(dialString);
  if (extension === '') {
    return null;
  }
  const hasExtension = number =>
    number.normalized === normalized &&
    getExtensionDigits(number.raw) === extension;
  const contacts = getEntries(callerIndex, getMatchKey(normalized)).map(entry =>
    callerIndex.contactsById.get(entry.contactId),
  );
  return contacts.find(contact => contact?.numbers.some(hasExtension)) ?? null;
};
