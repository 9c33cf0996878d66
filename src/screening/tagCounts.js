import memoizeOne from 'memoize-one';

const countTags = memoizeOne((contacts, contactTags, numberTags) => {
  const counts = { whitelist: 0, blacklist: 0 };
  [...Object.values(contactTags), ...Object.values(numberTags)].forEach(
    ({ tag }) => {
      counts[tag] += 1;
    },
  );
  return {
    ...counts,
    total: contacts.length,
    untagged: contacts.filter(contact => !contactTags[contact.id]).length,
  };
});

/** `whitelist` and `blacklist` include number tags; `total` and `untagged` count contacts. */
export const getTagCounts = ({ addressBook, contactTags, numberTags }) =>
  countTags(addressBook.contacts, contactTags, numberTags);
