import { useCallback, useRef, useState } from 'react';
import { MAX_INPUT_LENGTH } from '../../constants/limits';
import { useRegionCode } from '../../hooks/useRegionCode';
import { useClock, useToastStore } from '../../store/StoreProvider';
import { formatPartialNumber } from '../../utils/phoneNumber';
import { parseDialString, toDialIndex, toTextIndex } from './dialString';

const TOO_LONG_MESSAGE = `That’s too long to dial. The limit is ${MAX_INPUT_LENGTH} characters.`;

/**
 * Android follows each text change with selection events, which arrive late and
 * index the text as it was before formatting. Those within this time are ignored.
 */
const SELECTION_EVENT_DELAY_MS = 300;

/** A pasted number of this length is inserted alone, without the words around it. */
const WHOLE_NUMBER_LENGTH = 7;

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

/** Returns what replaced `selection` of `text` to give `newText`; '' for any other edit. */
const findInsertion = (text, selection, newText) => {
  const head = text.slice(0, selection.start);
  const tail = text.slice(selection.end);
  return newText.startsWith(head) && newText.endsWith(tail)
    ? newText.slice(head.length, newText.length - tail.length)
    : '';
};

/** The state of the number field: the dial string, its formatted text and the selection. */
export const useDialField = () => {
  const clock = useClock();
  const regionCode = useRegionCode();
  const showToast = useToastStore(state => state.showToast);
  const [field, setField] = useState(createField(''));
  const editedAt = useRef(0);
  const text = formatPartialNumber(field.dialString, regionCode);
  const selection = {
    start: toTextIndex(text, field.start),
    end: toTextIndex(text, field.end),
  };

  const editField = useCallback(
    update => {
      editedAt.current = clock.now();
      setField(update);
    },
    [clock],
  );

  const setNumber = useCallback(
    number => {
      if (number.length > MAX_INPUT_LENGTH) {
        showToast(TOO_LONG_MESSAGE);
      } else {
        editField(createField(parseDialString(number)));
      }
    },
    [editField, showToast],
  );

  const insertAtSelection = insertion =>
    editField(current =>
      replaceRange(current, current.start, current.end, insertion),
    );

  const insertCharacter = character => {
    if (text.length >= MAX_INPUT_LENGTH) {
      showToast(TOO_LONG_MESSAGE);
    } else {
      insertAtSelection(character);
    }
  };

  const applyText = (newText, insertion) => {
    const dialString = parseDialString(newText);
    const isSeparatorDeleted =
      insertion === '' &&
      dialString === field.dialString &&
      newText.length === text.length - 1;
    const tailLength = field.dialString.length - field.end;
    // Formatting would restore a deleted separator, so the digit before it is deleted.
    editField(
      isSeparatorDeleted
        ? deleteBackward
        : createField(dialString, Math.max(dialString.length - tailLength, 0)),
    );
  };

  /** Handles a paste, a cut or a hardware key. */
  const changeText = newText => {
    // Selection events follow a refused change too.
    editedAt.current = clock.now();
    if (newText.length > MAX_INPUT_LENGTH) {
      showToast(TOO_LONG_MESSAGE);
      return;
    }
    const insertion = findInsertion(text, selection, newText);
    const insertedNumber = parseDialString(insertion);
    if (insertedNumber.length >= WHOLE_NUMBER_LENGTH) {
      insertAtSelection(insertedNumber);
    } else if (insertion === '' || insertedNumber !== '') {
      applyText(newText, insertion);
    } else if (insertion.length > 1) {
      showToast('That text has no phone number in it.');
    }
  };

  const changeSelection = ({ start, end }) => {
    if (Math.abs(clock.now() - editedAt.current) >= SELECTION_EVENT_DELAY_MS) {
      setField(current => ({
        ...current,
        start: toDialIndex(text, start),
        end: toDialIndex(text, end),
      }));
    }
  };

  return {
    dialString: field.dialString,
    text,
    selection,
    setNumber,
    insertCharacter,
    changeText,
    changeSelection,
    setNumberIfEmpty: number =>
      editField(current =>
        current.dialString === ''
          ? createField(parseDialString(number))
          : current,
      ),
    deleteCharacter: () => editField(deleteBackward),
    clearNumber: () => editField(createField('')),
  };
};
