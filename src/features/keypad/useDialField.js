import { useCallback, useState } from 'react';
import { MAX_INPUT_LENGTH } from '../../constants/limits';
import { useRegionCode } from '../../hooks/useCaller';
import { useToastStore } from '../../store/StoreProvider';
import { formatPartialNumber } from '../../utils/phoneNumber';
import { parseDialString, toDialIndex, toTextIndex } from './dialString';

const TOO_LONG_MESSAGE = `That’s too long to dial. The limit is ${MAX_INPUT_LENGTH} characters.`;

/** `start` and `end` are the selection, as indexes in `dialString`. */
const createField = (dialString, cursor = dialString.length) => ({
  dialString,
  start: cursor,
  end: cursor,
});

const replaceRange = ({ dialString }, start, end, insertion) =>
  createField(
    dialString.slice(0, start) + insertion + dialString.slice(end),
    start + insertion.length,
  );

const deleteBackward = field =>
  replaceRange(
    field,
    field.start === field.end ? Math.max(field.start - 1, 0) : field.start,
    field.end,
    '',
  );

/** The state of the number field: the dial string, its formatted text and the selection. */
export const useDialField = () => {
  const regionCode = useRegionCode();
  const showToast = useToastStore(state => state.showToast);
  const [field, setField] = useState(createField(''));
  const text = formatPartialNumber(field.dialString, regionCode);

  const setNumber = useCallback(
    number => {
      if (number.length > MAX_INPUT_LENGTH) {
        showToast(TOO_LONG_MESSAGE);
      } else {
        setField(createField(parseDialString(number)));
      }
    },
    [showToast],
  );

  const insertCharacter = character => {
    if (text.length >= MAX_INPUT_LENGTH) {
      showToast(TOO_LONG_MESSAGE);
    } else {
      setField(current =>
        replaceRange(current, current.start, current.end, character),
      );
    }
  };

  /** Handles a paste, a cut or a hardware key. */
  const changeText = newText => {
    if (newText.length > MAX_INPUT_LENGTH) {
      showToast(TOO_LONG_MESSAGE);
      return;
    }
    const dialString = parseDialString(newText);
    if (dialString !== field.dialString) {
      const tailLength = field.dialString.length - field.end;
      setField(
        createField(dialString, Math.max(dialString.length - tailLength, 0)),
      );
    } else if (newText.length < text.length) {
      // Only a separator was deleted, and formatting would restore it.
      setField(deleteBackward);
    } else if (newText.length > text.length + 1) {
      showToast('That text has no phone number in it.');
    }
  };

  return {
    dialString: field.dialString,
    text,
    selection: {
      start: toTextIndex(text, field.start),
      end: toTextIndex(text, field.end),
    },
    setNumber,
    insertCharacter,
    changeText,
    deleteCharacter: () => setField(deleteBackward),
    clearNumber: () => setField(createField('')),
    changeSelection: ({ start, end }) =>
      setField(current => ({
        ...current,
        start: toDialIndex(text, start),
        end: toDialIndex(text, end),
      })),
  };
};
