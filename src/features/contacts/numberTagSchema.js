import { isPossiblePhoneNumber } from 'libphonenumber-js';
import { object, string } from 'yup';
import { MAX_INPUT_LENGTH } from '../../constants/limits';
import { identifyCaller } from '../../screening/callerIndex';
import { TAGS } from '../../screening/profiles';
import { normalizeNumber } from '../../utils/phoneNumber';
import { shortenName } from '../../utils/text';
import { getContactTitle } from './contactTitle';

const SHORT_CODE = /^\d{3,6}$/;

/** Returns why `number` cannot be tagged, or null. */
const findProblem = (number, regionCode, callerIndex) => {
  const normalized = normalizeNumber(number, regionCode);
  if (!SHORT_CODE.test(normalized) && !isPossiblePhoneNumber(normalized)) {
    return 'Enter the whole number with its area code, or with + and its country code.';
  }
  // Tagging a number that only ends like a contact's would retag that contact.
  const { contact } = identifyCaller(callerIndex, normalized);
  if (contact?.numbers.every(saved => saved.normalized !== normalized)) {
    const name = shortenName(getContactTitle(contact, regionCode));
    return `This number ends in the same 9 digits as ${name}, so it rings as that contact does.`;
  }
  return null;
};

/** Accepts only a number that a caller can have: a whole number or a short code. */
export const createNumberTagSchema = (regionCode, callerIndex) =>
  object({
    tag: string().required().oneOf(TAGS),
    number: string()
      .trim()
      .required('Enter a phone number.')
      .max(MAX_INPUT_LENGTH, 'That’s too long for a phone number.')
      .test('canBeTagged', (number, { createError }) => {
        const message =
          number &&
          number.length <= MAX_INPUT_LENGTH &&
          findProblem(number, regionCode, callerIndex);
        return message ? createError({ message }) : true;
      }),
  });
