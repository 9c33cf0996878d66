import { mapValues } from 'es-toolkit/object';
import { findEntry, getCallerIndex } from './callerIndex';
import { getNormalizedNumbers } from './contactRecords';

/**
 * @typedef {{contactId: string} | {normalized: string}} TagTarget
 *
 * New values by key of `contactTags` and `numberTags`; null removes the key.
 * @typedef {{contactTags?: object, numberTags?: object}} TagPatch
 */

/**
 * A number that belongs to a contact tags that contact, because a contact's tag
 * outranks a number tag.
 * @returns {TagPatch}
 */
export const createTagPatch = (data, targets, tag, now) => {
  const callerIndex = getCallerIndex(data);
  const patch = {};
  const setValue = (collectionName, key, value) => {
    patch[collectionName] ??= {};
    patch[collectionName][key] = tag === 'untagged' ? null : value;
  };

  for (const target of targets) {
    const entry = target.normalized
      ? findEntry(callerIndex, target.normalized)
      : null;
    const contactId = target.contactId ?? entry?.contactId;
    const contact = callerIndex.contactsById.get(contactId);
    const numbers =
      data.contactTags[contactId]?.numbers ??
      (contact && getNormalizedNumbers(contact));
    if (numbers) {
      setValue('contactTags', contactId, { tag, numbers });
    } else if (target.normalized) {
      // Removing a tag removes the one that matched, possibly by suffix.
      const key =
        tag === 'untagged' && entry ? entry.normalized : target.normalized;
      const createdAt = new Date(now).toISOString();
      setValue('numberTags', key, { tag, createdAt });
    }
  }
  return patch;
};

/** Returns the collections that `patch` changes, with their new values. */
export const applyTagPatch = (data, patch) =>
  mapValues(patch, (values, collectionName) => {
    const collection = { ...data[collectionName], ...values };
    Object.keys(values)
      .filter(key => values[key] === null)
      .forEach(key => delete collection[key]);
    return collection;
  });

/** Returns the patch that undoes `patch` once it is applied to `data`. */
export const invertTagPatch = (data, patch) =>
  mapValues(patch, (values, collectionName) =>
    mapValues(values, (_, key) => data[collectionName][key] ?? null),
  );
