import {
  formatNumber,
  isServiceCode,
  normalizeNumber,
} from '../utils/phoneNumber';

/**
 * Describes the owner of `number`, which may be raw or normalized. `name` is
 * null for an unsaved number; `title` is what a row or a screen shows first;
 * `avatar` holds the Avatar props.
 * @param {(normalized: string) => {contact: ContactRecord | null, label: string, tag: CallerTag}} findCaller
 */
export const describeCaller = (
  { number, fallbackName, regionCode },
  findCaller,
) => {
  const normalized = normalizeNumber(number, regionCode);
  const { contact, label, tag } = findCaller(normalized);
  const isWithheld = normalized === '' && !isServiceCode(number);
  const name = contact?.displayName || fallbackName || null;
  // A function, because a list row with a name never needs it.
  const getFormattedNumber = () =>
    isWithheld ? '' : formatNumber(number, regionCode);

  return {
    normalized,
    getFormattedNumber,
    isWithheld,
    canBeTagged: normalized !== '' && !isServiceCode(number),
    contact,
    name,
    title: name ?? (isWithheld ? 'Private number' : getFormattedNumber()),
    label,
    tag,
    avatar: {
      name,
      photoUri: contact?.photoUri,
      icon: isWithheld ? 'incognito' : 'account',
    },
  };
};
