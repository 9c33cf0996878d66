import { getLeadingLetter } from '../../utils/text';
import { searchContacts, searchNumbers } from './contactSearch';

/**
 * An item of the Contacts list: a ContactRecord, a tagged number `{ id, normalized }`,
 * or a heading `{ id, heading }`.
 * @typedef {object} ListItem
 */

const createHeading = heading => ({ id: `heading-${heading}`, heading });

const addLetterHeadings = contacts => {
  const items = [];
  let currentLetter = null;
  for (const contact of contacts) {
    const letter = getLeadingLetter(contact.foldedName) || '#';
    if (letter !== currentLetter) {
      currentLetter = letter;
      items.push(createHeading(letter));
    }
    items.push(contact);
  }
  return items;
};

/**
 * @param {'all' | CallerTag} filter
 * @returns {ListItem[]}
 */
export const buildListItems = (
  { contacts, contactTags, numberTags },
  { filter, query, regionCode },
) => {
  const isSearching = query.trim() !== '';
  const foundContacts = isSearching
    ? searchContacts(contacts, query, regionCode)
    : contacts;
  const listedContacts =
    filter === 'all'
      ? foundContacts
      : foundContacts.filter(
          ({ id }) => (contactTags[id]?.tag ?? 'untagged') === filter,
        );

  // Under All, tagged numbers appear only in search results.
  const taggedNumbers = Object.keys(numberTags).filter(
    number =>
      numberTags[number].tag === filter || (filter === 'all' && isSearching),
  );
  const numberItems = (
    isSearching
      ? searchNumbers(taggedNumbers, query, regionCode)
      : taggedNumbers
  ).map(normalized => ({ id: `number-${normalized}`, normalized }));

  return (
    isSearching ? listedContacts : addLetterHeadings(listedContacts)
  ).concat(
    numberItems.length > 0 ? [createHeading('Numbers'), ...numberItems] : [],
  );
};

/** @returns {TagTarget} */
export const toTagTarget = item =>
  item.normalized ? { normalized: item.normalized } : { contactId: item.id };
