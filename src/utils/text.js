import { deburr } from 'es-toolkit/string';

const LEADING_LETTER = /^\p{L}/u;

/** Removes case and accents: "Łucja Kjær" becomes "lucja kjaer". */
export const foldText = text => deburr(text).toLowerCase();

/** Returns the first character of `text` if it is a letter, else ''. */
export const getLeadingLetter = text => text.match(LEADING_LETTER)?.[0] ?? '';

/** Returns the leading letters of the first and last words that have one. */
export const getInitials = name => {
  const letters = name.split(/\s+/).map(getLeadingLetter).filter(Boolean);
  return (
    letters.length > 1 ? letters[0] + letters.at(-1) : letters.join('')
  ).toUpperCase();
};

export const formatCount = (count, noun) =>
  `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
