import { createContactsService } from './contacts';

const LIBRARY_CONTACT = {
  recordID: '12',
  displayName: 'Ana',
  thumbnailPath: 'content://photo/12',
  isStarred: true,
  emailAddresses: [{ email: 'ana@example.com' }],
  phoneNumbers: [{ id: '3', number: '(415) 555-0101', label: 'mobile' }],
};

const createService = ({
  contact = LIBRARY_CONTACT,
  isGranted = true,
} = {}) => {
  const library = {
    getAll: jest.fn(async () => [contact]),
    getCount: jest.fn(async () => 1),
  };
  const permissions = { check: async name => name === 'contacts' && isGranted };
  return { library, service: createContactsService(library, permissions) };
};

test('readAll keeps only the fields that the app uses', async () => {
  expect(await createService().service.readAll()).toEqual([
    {
      id: '12',
      displayName: 'Ana',
      photoUri: 'content://photo/12',
      isStarred: true,
      numbers: [{ raw: '(415) 555-0101', label: 'mobile' }],
    },
  ]);
});

test('readAll fills in a missing name, photo and label', async () => {
  const contact = {
    ...LIBRARY_CONTACT,
    displayName: null,
    thumbnailPath: '',
    phoneNumbers: [{ number: '22395', label: null }],
  };
  expect(await createService({ contact }).service.readAll()).toMatchObject([
    { displayName: '', photoUri: null, numbers: [{ label: '' }] },
  ]);
});

test('readAll treats a blank name as missing', async () => {
  const contact = { ...LIBRARY_CONTACT, displayName: '   ' };
  const [{ displayName }] = await createService({ contact }).service.readAll();
  expect(displayName).toBe('');
});

test('getCount returns the device’s count', async () => {
  expect(await createService().service.getCount()).toBe(1);
});

test.each([
  ['readAll', 'getAll'],
  ['getCount', 'getCount'],
])(
  '%s rejects without the permission, before it reaches the library',
  async (methodName, libraryMethodName) => {
    const { service, library } = createService({ isGranted: false });
    await expect(service[methodName]()).rejects.toThrow('READ_CONTACTS');
    expect(library[libraryMethodName]).not.toHaveBeenCalled();
  },
);
