import { getLeadingLetter } from '../../utils/text';
import { searchContacts, searchNumbers } from './contactSearch';

/**
 * An item of the Contacts list: a ContactRecord, a tagged number `{ id, normalized }`,
 * or a heading `{ id, heading }`.
 * @typedef {object} ListItem
 */

const createHeading = heading => ({ id: `heading-${heading}`, heading });

const createNumberItems = numbers =>
  numbers.length === 0
    ? []
    : [
        createHeading('Numbers'),
        ...numbers.map(normalized => ({
          id: `number-${normalized}`,
          normalized,
        })),
      ];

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
  const listedNumbers = isSearching
    ? searchNumbers(taggedNumbers, query, regionCode)
    : taggedNumbers;
  const contactItems = isSearching
    ? listedContacts
    : addLetterHeadings(listedContacts);
  return contactItems.concat(createNumberItems(listedNumbers));
};

/** @returns {TagTarget} */
export const toTagTarget = item =>
  item.normalized ? { normalized: item.normalized } : { contactId: item.id };
