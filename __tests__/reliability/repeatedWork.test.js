import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { createPhone } from '../../test/createPhone';
import { launchStores } from '../../test/launchStores';

jest.mock('libphonenumber-js', () => {
  const library = jest.requireActual('libphonenumber-js');
  return {
    ...library,
    parsePhoneNumberFromString: jest.fn(library.parsePhoneNumberFromString),
  };
});

let app;
let setMany;
beforeEach(async () => {
  const simulator = await createPhone('onboarded');
  parsePhoneNumberFromString.mockClear();
  app = await launchStores(simulator, ({ storage }) => {
    setMany = jest.spyOn(storage, 'setMany');
  });
});

test('a launch parses no stored number and writes no storage', () => {
  expect(app.getData().addressBook.contacts).not.toEqual([]);
  expect(parsePhoneNumberFromString).not.toHaveBeenCalled();
  expect(setMany).not.toHaveBeenCalled();
});

test('an unchanged sync parses no number and stores only its time', async () => {
  await app.getData().syncContacts();
  expect(parsePhoneNumberFromString).not.toHaveBeenCalled();
  expect(setMany.mock.calls).toEqual([
    [{ contactsSyncedAt: expect.any(String) }],
  ]);
});

test('a sync parses only the numbers of a changed contact', async () => {
  app.simulator.addDeviceContact({ numbers: ['4155550101'] });
  await app.getData().syncContacts();
  expect(parsePhoneNumberFromString.mock.calls).toEqual([['4155550101', 'US']]);
});
