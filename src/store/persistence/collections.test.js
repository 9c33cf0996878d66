import { set } from 'es-toolkit/compat';
import { cloneDeep } from 'es-toolkit/object';
import STORED_VALUES from '../../../__tests__/reliability/fixtures/storageVersion1.json';
import { COLLECTIONS } from './collections';

describe.each(Object.keys(COLLECTIONS))('%s', name => {
  const { isValid, defaultValue } = COLLECTIONS[name];

  test('accepts its default', () => {
    expect(isValid(defaultValue)).toBe(true);
  });

  test('refuses values of other types', () => {
    const values = [undefined, 'text', true, [null], [1], { key: null }];
    expect(values.filter(isValid)).toEqual([]);
  });
});

test.each([
  ['profile', '0.profile', 'sleep'],
  ['profile', '0.chosenAt', 1.5],
  ['profile', '1.endsAt', 1799859600000],
  ['schedule', '0.days.0', 7],
  ['schedule', '0.startMinute', 1440],
  ['schedule', '0.endMinute', -1],
  ['schedule', '0.isEnabled', 'yes'],
  ['settings', 'theme', 'sepia'],
  ['settings', 'defaultSim', 2],
  ['addressBook', 'regionCode', 1],
  ['addressBook', 'contacts.0.displayName', null],
  ['addressBook', 'contacts.0.photoUri', 1],
  ['addressBook', 'contacts.0.numbers.0.label', 1],
  ['contactTags', '12.tag', 'untagged'],
  ['contactTags', '12.numbers', null],
  ['numberTags', '22395.tag', 'vip'],
  ['screeningEvents', '0.receivedAt', 'yesterday'],
  ['screeningEvents', '0.decision', 'muted'],
])('%s refuses %s = %p', (name, path, value) => {
  const { data } = STORED_VALUES[name];
  expect(COLLECTIONS[name].isValid(data)).toBe(true);
  expect(COLLECTIONS[name].isValid(set(cloneDeep(data), path, value))).toBe(
    false,
  );
});
