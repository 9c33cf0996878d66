import { deburr, upperFirst } from 'es-toolkit/string';

export const WORD_SEPARATOR = /[\s\-.,(/]+/;

const LEADING_LETTER = /^\p{L}/u;
const MAX_INLINE_NAME_LENGTH = 40;

/** Removes case and accents: "Łucja Kjær" becomes "lucja kjaer". */
export const foldText = text => deburr(text.toLowerCase()).replaceAll('’', "'");

/** Returns the first character of `text` if it is a letter, else ''. */
export const getLeadingLetter = text => text.match(LEADING_LETTER)?.[0] ?? '';

/** Returns the leading letters of the first and last words that have one. */
export const getInitials = name => {
  const letters = name.split(/\s+/).map(getLeadingLetter).filter(Boolean);
  return (
    letters.length > 1 ? letters[0] + letters.at(-1) : letters.join('')
  ).toUpperCase();
};

/** Cuts a name to fit inside a sentence. */
export const shortenName = name => {
  const characters = [...name];
  return characters.length > MAX_INLINE_NAME_LENGTH
    ? `${characters.slice(0, MAX_INLINE_NAME_LENGTH).join('')}…`
    : name;
};

/** Returns "A", "A and B" or "A, B and C". */
export const formatList = items =>
  items.length > 1
    ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`
    : items.join('');

/** Returns the address book's label of a number as a capitalized word. */
export const formatNumberLabel = label => upperFirst(label || 'Phone');

export const formatCount = (count, noun) =>
  `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;

export const formatSimName = simSlot => `SIM ${simSlot + 1}`;
