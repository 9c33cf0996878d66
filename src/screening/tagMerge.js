import { union } from 'es-toolkit/array';
import { omitBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { getMatchKey } from '../utils/phoneNumber';
import { indexTags, selectEntry } from './callerIndex';
import { getNormalizedNumbers } from './contactRecords';

const getGainedNumbers = (contact, previousContact) => {
  const previousKeys = (previousContact?.numbers ?? []).map(number =>
    getMatchKey(number.normalized),
  );
  return getNormalizedNumbers(contact).filter(
    normalized => !previousKeys.includes(getMatchKey(normalized)),
  );
};

const findInheritedTag = (orphanedEntries, numbers) => {
  const candidates = numbers.flatMap(normalized => {
    const entries = orphanedEntries.get(getMatchKey(normalized));
    return entries ? [selectEntry(entries, normalized)] : [];
  });
  return candidates.length > 0 ? selectEntry(candidates, null).tag : undefined;
};

const listRawNumbers = contact => contact?.numbers.map(({ raw }) => raw);

// Another SIM country changes what a number saved without a country code
// normalizes to, while its owner still calls from the earlier form.
const getTaggedNumbers = (contact, previousContact, previousTag) =>
  previousTag &&
  isEqual(listRawNumbers(contact), listRawNumbers(previousContact))
    ? union(
        previousTag.numbers.filter(number => number.startsWith('+')),
        getNormalizedNumbers(contact),
      )
    : getNormalizedNumbers(contact);

const getDuplicateKey = (foldedName, normalized) =>
  `${getMatchKey(normalized)} ${foldedName}`;

const indexByNameAndNumber = (contactTags, contactsById) =>
  new Map(
    Object.entries(contactTags).flatMap(([id, { tag, numbers }]) =>
      numbers.map(normalized => [
        getDuplicateKey(contactsById.get(id)?.foldedName, normalized),
        tag,
      ]),
    ),
  );

const findDuplicateTag = (duplicateTags, { foldedName, numbers }) =>
  duplicateTags.size === 0
    ? undefined
    : numbers
        .map(({ normalized }) =>
          duplicateTags.get(getDuplicateKey(foldedName, normalized)),
        )
        .find(Boolean);

/**
 * Carries tags over to the contacts of a sync. A tag stays with its contact id.
 * Android changes ids when it merges contacts or re-syncs an account, so an
 * untagged contact that gains a number inherits the tag of a removed contact
 * with that number, or else the number's own tag. A contact also inherits from
 * its removed duplicate: one with its name and one of its numbers.
 */
export const mergeTags = ({
  previousContactsById,
  contacts,
  contactTags,
  numberTags,
}) => {
  const currentIds = new Set(contacts.map(contact => contact.id));
  const orphanedTags = omitBy(contactTags, (_, id) => currentIds.has(id));
  const orphanedEntries = indexTags(orphanedTags, numberTags);
  const duplicateTags = indexByNameAndNumber(
    orphanedTags,
    previousContactsById,
  );
  const mergedContactTags = {};
  const gainedKeys = new Set();

  for (const contact of contacts) {
    const previousContact = previousContactsById.get(contact.id);
    const gainedNumbers =
      orphanedEntries.size === 0 || previousContact === contact
        ? []
        : getGainedNumbers(contact, previousContact);
    gainedNumbers.forEach(number => gainedKeys.add(getMatchKey(number)));
    const tag =
      contactTags[contact.id]?.tag ??
      findInheritedTag(orphanedEntries, gainedNumbers) ??
      findDuplicateTag(duplicateTags, contact);
    if (tag) {
      const numbers = getTaggedNumbers(
        contact,
        previousContact,
        contactTags[contact.id],
      );
      mergedContactTags[contact.id] = { tag, numbers };
    }
  }

  return {
    contactTags: mergedContactTags,
    numberTags: omitBy(numberTags, (_, normalized) =>
      gainedKeys.has(getMatchKey(normalized)),
    ),
  };
};
