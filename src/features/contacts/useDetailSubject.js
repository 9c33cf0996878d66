import { uniqBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useCaller } from '../../hooks/useCaller';
import { useRegionCode } from '../../hooks/useRegionCode';
import { indexContactsById } from '../../screening/callerIndex';
import { useDataStore } from '../../store/StoreProvider';
import { getPostDialTail } from '../../utils/phoneNumber';
import { getContactTitle } from './contactTitle';

// Spellings of one number are listed once; another extension is another number.
const getDistinctNumbers = ({ numbers }) =>
  uniqBy(
    numbers.filter(({ raw }) => raw.trim() !== ''),
    ({ raw, normalized }) => (normalized || raw) + getPostDialTail(raw),
  );

/**
 * Resolves the route params of Contact detail to a contact or an unsaved number.
 * Returns null if the contact `contactId` no longer exists.
 */
export const useDetailSubject = ({ contactId, number = '' }) => {
  const regionCode = useRegionCode();
  const caller = useCaller(number);
  const contactById = useDataStore(state =>
    indexContactsById(state.addressBook.contacts).get(contactId),
  );
  const contact = contactById ?? caller.contact;
  const contactTag = useDataStore(state => state.contactTags[contact?.id]?.tag);
  const { normalized } = caller;
  const numbers = useMemo(
    () =>
      contact
        ? getDistinctNumbers(contact)
        : [{ raw: number, normalized, label: '' }],
    [contact, number, normalized],
  );

  if (contact) {
    return {
      title: getContactTitle(contact, regionCode),
      avatar: { name: contact.displayName, photoUri: contact.photoUri },
      contactId: contact.id,
      isWithheld: false,
      numbers,
      tag: contactTag ?? 'untagged',
      tagTarget: { contactId: contact.id },
    };
  }
  if (contactId) {
    return null;
  }
  return {
    title: caller.title,
    avatar: caller.avatar,
    contactId: null,
    isWithheld: caller.isWithheld,
    numbers,
    tag: caller.tag,
    tagTarget: caller.canBeTagged ? { normalized } : null,
  };
};
