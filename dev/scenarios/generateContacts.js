import { PORTRAITS } from './portraits';
import { createRandom } from './random';

const splitWords = text => text.trim().split(/\s+/);

const GIVEN_NAMES = splitWords(`
  Ada Amara André Arjun Astrid Beatriz Björn Bruno Camille Carlos Cora Dalia
  Darius Diego Đức Elena Élodie Emeka Eva Fatima Felix Freya Gabriel Greta Hassan
  Helga Hugo Ines Ingrid Ivan Jamal Jasmine José Julia Kai Kamala Kofi Lars Leila
  Liam Luca Małgorzata Mateo Mina Nadia Nikolai Noor Olga Oscar Øystein Paloma
  Pedro Quentin Ravi Renée Rosa Samir Sanna Sean Talia Theo Uma Ursula Victor Wei
  Willa Xavier Ximena Yara Yuki Zainab Zoltán
`);
const FAMILY_NAMES = splitWords(`
  Abara Adler Álvarez Andersson Baptiste Becker Bianchi Brown Çelik Chaudhry
  Clarke Costa D'Angelo Dąbrowski Dubois Dvořák Eriksen Evans Fischer Flores
  García Goldberg Gupta Hansen Hoang Hughes Ibrahim Ito Jansen Johnson Kaplan Kim
  Kowalski Larsen Lee Lopez MacLeod Mbeki Meyer Müller Nakamura Nielsen Núñez
  O'Brien Okoye Patel Petrov Quiroga Rahman Ramírez Santos Schmidt Singh
  Smith-Jones Strauß Tanaka Thompson Ueda Usman Vargas Virtanen Walker Wang Xu
  Yilmaz Young Zhang Zuniga
`);
const BUSINESS_TYPES = ['Bakery', 'Clinic', 'Plumbing', '& Sons', 'Studio'];
const UNUSUAL_NAMES = [
  '',
  '24h Locksmith',
  '🍕 Pizza',
  'ليلى منصور',
  'נועה לוי',
  'Ирина Соколова',
  'Νίκος Παππάς',
  '王小明',
  'Maximiliana Wilhelmina Featherstonehaugh-Castellanos de León',
];
const LABELS = ['mobile', 'home', 'work'];
const NUMBER_COUNTS = [1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 2, 2, 2, 2, 3, 0];

// Their last two digits differ, so that no two numbers share 9 digits.
const AREA_CODES = splitWords(`
  223 224 225 228 231 234 239 240 248 251 252 253 254 256 260 262 267 269 270 272
`);
const LINE_COUNT = 10_000;
// Coprime with LINE_COUNT, so that consecutive indexes get scattered lines.
const LINE_STRIDE = 7919;

const NUMBER_FORMS = [
  (area, line) => `(${area}) 555-${line}`,
  (area, line) => `(${area}) 555-${line}`,
  (area, line) => `${area}-555-${line}`,
  (area, line) => `${area}.555.${line}`,
  (area, line) => `${area}555${line}`,
  (area, line) => `+1${area}555${line}`,
  (area, line) => `+1 ${area} 555 ${line}`,
  (area, line) => `1 (${area}) 555-${line}`,
  (area, line) => `+44 7700 ${area.slice(1)}${line}`,
  (area, line) => `+49 151 5${area}${line}`,
];

/** The numbers are distinct for every `index` below 200,000. */
const generateNumber = (index, random) => {
  const area = AREA_CODES[index % AREA_CODES.length];
  const line =
    (Math.floor(index / AREA_CODES.length) * LINE_STRIDE) % LINE_COUNT;
  return random.pickItem(NUMBER_FORMS)(area, String(line).padStart(4, '0'));
};

const generateName = random => {
  if (random.nextBoolean(0.01)) {
    return random.pickItem(UNUSUAL_NAMES);
  }
  const familyName = random.pickItem(FAMILY_NAMES);
  if (random.nextBoolean(0.05)) {
    return `${familyName} ${random.pickItem(BUSINESS_TYPES)}`;
  }
  const givenNames = Array.from(
    { length: random.nextBoolean(0.2) ? 2 : 1 },
    () => random.pickItem(GIVEN_NAMES),
  );
  return [...givenNames, familyName].join(' ');
};

/** Returns `count` contacts as the `contacts` service gives them. */
export const generateContacts = ({ count, seed = 1 }) => {
  const random = createRandom(seed);
  let numberIndex = 0;
  return Array.from({ length: count }, (_, index) => ({
    id: String(1000 + index),
    displayName: generateName(random),
    photoUri: random.nextBoolean(0.02) ? random.pickItem(PORTRAITS) : null,
    isStarred: random.nextBoolean(0.002),
    numbers: LABELS.slice(0, random.pickItem(NUMBER_COUNTS)).map(label => ({
      raw: generateNumber(numberIndex++, random),
      label,
    })),
  }));
};

/** Returns `{ [contactId]: tag }` for the first `count` contacts, two thirds whitelisted. */
export const generateTags = (contacts, count) =>
  Object.fromEntries(
    contacts
      .slice(0, count)
      .map(({ id }, index) => [
        id,
        index % 3 === 2 ? 'blacklist' : 'whitelist',
      ]),
  );
