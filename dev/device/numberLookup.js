import { isSameNumber, normalizeNumber } from '../../src/utils/phoneNumber';

/** Returns a predicate that accepts `number` in any spelling. */
export const createNumberMatcher = (number, regionCode) => {
  const normalized = normalizeNumber(number, regionCode);
  const lastDigits = normalized.replace('+', '').slice(-4);
  // The substring test avoids parsing every number of a large address book.
  return raw =>
    raw.replace(/\D/g, '').includes(lastDigits) &&
    isSameNumber(normalized, normalizeNumber(raw, regionCode));
};

export const findDeviceContact = (device, number) => {
  if (!number) {
    return undefined;
  }
  const isMatch = createNumberMatcher(number, device.state.regionCode);
  return device.state.contacts.find(contact =>
    contact.numbers.some(({ raw }) => isMatch(raw)),
  );
};
