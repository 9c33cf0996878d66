import { PORTRAITS } from './portraits';

// Everyone here is fictional.
const PEOPLE = [
  {
    name: 'Maya Okafor',
    numbers: { mobile: '(415) 555-0132', work: '(415) 555-0186' },
    tag: 'whitelist',
    isStarred: true,
  },
  {
    name: 'Priya Nayak',
    numbers: { mobile: '(212) 555-0177' },
    tag: 'blacklist',
  },
  { name: 'Daniel Reyes', numbers: { work: '(629) 255-0148' } },
  {
    name: 'Aisha Bello',
    numbers: { mobile: '(415) 555-0108' },
    tag: 'whitelist',
    isStarred: true,
    photoUri: PORTRAITS[0],
  },
  {
    name: 'Anders Kjær',
    numbers: { mobile: '+45 20 12 34 56' },
    photoUri: PORTRAITS[1],
  },
  {
    name: 'Apex Insurance',
    numbers: { work: '(800) 555-0190' },
    tag: 'blacklist',
  },
  { name: 'Ben Whitaker', numbers: { home: '(503) 555-0121' } },
  {
    name: 'Brookside School',
    numbers: { main: '(415) 555-0155' },
    tag: 'whitelist',
  },
  {
    name: 'Lucía Fernández',
    numbers: { mobile: '305-555-0167', home: '305-555-0124' },
    tag: 'whitelist',
    isStarred: true,
    photoUri: PORTRAITS[2],
  },
  {
    name: 'Hana Sato',
    numbers: { mobile: '+1 206 555 0139' },
    photoUri: PORTRAITS[3],
  },
  {
    name: 'Omar Haddad',
    numbers: { mobile: '(313) 555-0171', work: '(313) 555-0110,,204' },
    tag: 'blacklist',
    photoUri: PORTRAITS[4],
  },
  {
    name: 'Grandma Rose',
    numbers: { home: '(707) 555-0114' },
    tag: 'whitelist',
    isStarred: true,
    photoUri: PORTRAITS[5],
  },
  { name: 'Chloé Marchand', numbers: { mobile: '+33 6 39 98 01 42' } },
  { name: 'Cedar Dental', numbers: { main: '(415) 555-0193' } },
  { name: 'Émile Roux', numbers: { mobile: '+1 514 555 0126' } },
  { name: 'Farah Siddiqui', numbers: { mobile: '7185550153' } },
  { name: 'Gus Lindqvist', numbers: { mobile: '(651) 555-0182' } },
  { name: 'Imani Carter', numbers: { mobile: '(404) 555-0117' } },
  { name: 'Isla McKenna', numbers: { mobile: '+44 7700 900461' } },
  { name: 'João Pereira', numbers: { mobile: '(508) 555-0145' } },
  { name: 'Kenji Watanabe', numbers: { work: '408.555.0129' } },
  { name: 'Łukasz Zieliński', numbers: { mobile: '(773) 555-0196' } },
  {
    name: 'Marcus Webb',
    numbers: {
      mobile: '(510) 555-0161',
      work: '(510) 555-0104',
      home: '(510) 555-0188',
    },
    tag: 'blacklist',
  },
  { name: 'Mei Chen', numbers: { mobile: '(650) 555-0136' } },
  { name: 'Nguyễn Thị Linh', numbers: { mobile: '(714) 555-0158' } },
  { name: 'Noah Brandt', numbers: { mobile: '(720) 555-0112' } },
  { name: 'Oak Street Garage', numbers: { main: '(415) 555-0174' } },
  { name: 'Quinn O’Leary', numbers: { mobile: '(617) 555-0149' } },
  { name: 'Rafael Muñoz', numbers: { mobile: '(915) 555-0107' } },
  { name: 'Søren Holm', numbers: { mobile: '(971) 555-0180' } },
  { name: 'Sofia Rossi', numbers: { mobile: '(917) 555-0123' } },
  { name: 'Tomás Ibarra', numbers: { mobile: '(619) 555-0165' } },
  { name: 'Vera Novak', numbers: { work: '(216) 555-0141' } },
  { name: 'Yusuf Demir', numbers: { mobile: '(973) 555-0198' } },
  { name: 'Zoë Abbott', numbers: { mobile: '(802) 555-0134' } },
];

const getContactId = index => String(index + 1);

export const SAMPLE_CONTACTS = PEOPLE.map((person, index) => ({
  id: getContactId(index),
  displayName: person.name,
  photoUri: person.photoUri ?? null,
  isStarred: person.isStarred ?? false,
  numbers: Object.entries(person.numbers).map(([label, raw]) => ({
    raw,
    label,
  })),
}));

export const SAMPLE_TAGS_BY_CONTACT_ID = Object.fromEntries(
  PEOPLE.map((person, index) => [getContactId(index), person.tag]).filter(
    ([, tag]) => tag,
  ),
);
