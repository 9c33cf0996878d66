import { isPossiblePhoneNumber } from 'libphonenumber-js';
import { object, string } from 'yup';
import { MAX_INPUT_LENGTH } from '../../constants/limits';
import { TAGS } from '../../screening/profiles';
import { normalizeNumber } from '../../utils/phoneNumber';

const SHORT_CODE = /^\d{3,6}$/;

/** Accepts only a number that a caller can have: a whole number or a short code. */
export const createNumberTagSchema = regionCode =>
  object({
    tag: string().required().oneOf(TAGS),
    number: string()
      .trim()
      .required('Enter a phone number.')
      .max(MAX_INPUT_LENGTH, 'That’s too long for a phone number.')
      .test(
        'isWholeNumber',
        'Enter the whole number with its area code, or with + and its country code.',
        number => {
          if (!number || number.length > MAX_INPUT_LENGTH) {
            return true;
          }
          const normalized = normalizeNumber(number, regionCode);
          return (
            SHORT_CODE.test(normalized) || isPossiblePhoneNumber(normalized)
          );
        },
      ),
  });
