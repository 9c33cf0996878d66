import { createDeviceContact } from '../../dev/services/FakeContacts';
import { createContact } from '../../test/contactFactories';
import {
  createContactRecord,
  isRecordCurrent,
  sortContacts,
} from './contactRecords';

test('sorts without case or accents, with names that lack a leading letter last', () => {
  const names = ['Zoe', '24h', 'Ирина', 'Émile', '', 'ada', 'Eva', '🍕'];
  const sorted = sortContacts(names.map(name => createContact(name)));
  expect(sorted.map(contact => contact.displayName)).toEqual([
    'ada',
    'Émile',
    'Eva',
    'Zoe',
    'Ирина',
    '',
    '24h',
    '🍕',
  ]);
});

test.each([
  [{}, true],
  [{ displayName: 'ada' }, false],
  [{ photoUri: 'content://photo' }, false],
  [{ isStarred: true }, false],
  [{ numbers: [] }, false],
  [{ numbers: ['415-555-0132'] }, false],
  [{ numbers: [{ raw: '4155550132', label: 'work' }] }, false],
])('after the edit %j, isRecordCurrent is %s', (edit, expected) => {
  const fields = { id: '1', displayName: 'Ada', numbers: ['4155550132'] };
  const record = createContactRecord(createDeviceContact(fields), 'US');
  const edited = createDeviceContact({ ...fields, ...edit });
  expect(isRecordCurrent(record, edited)).toBe(expected);
});
