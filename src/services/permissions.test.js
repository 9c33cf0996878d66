import { createPermissionsService } from './permissions';

const CALL_PHONE = 'android.permission.CALL_PHONE';
const READ_PHONE_STATE = 'android.permission.READ_PHONE_STATE';

/** `results` maps Android's permission ids to answers; the others are denied. */
const createService = (results, apiLevel = 34) =>
  createPermissionsService(
    {
      check: async id => results[id] === 'granted',
      requestMultiple: async ids =>
        Object.fromEntries(ids.map(id => [id, results[id] ?? 'denied'])),
    },
    apiLevel,
  );

test.each([
  ['contacts', 'android.permission.READ_CONTACTS'],
  ['callLog', 'android.permission.READ_CALL_LOG'],
  ['notifications', 'android.permission.POST_NOTIFICATIONS'],
])('%s follows %s', async (name, id) => {
  expect(await createService({ [id]: 'granted' }).check(name)).toBe(true);
  expect(await createService({}).check(name)).toBe(false);
});

test.each([
  ['granted', 'granted', 'granted'],
  ['granted', 'denied', 'denied'],
  ['denied', 'never_ask_again', 'permanentlyDenied'],
])(
  'the phone answers %s and %s combine to %s',
  async (callAnswer, stateAnswer, expectedStatus) => {
    const service = createService({
      [CALL_PHONE]: callAnswer,
      [READ_PHONE_STATE]: stateAnswer,
    });
    expect(await service.request('phone')).toBe(expectedStatus);
    expect(await service.check('phone')).toBe(expectedStatus === 'granted');
  },
);

test('notifications need no permission before Android 13', async () => {
  const service = createService({}, 32);
  expect(await service.check('notifications')).toBe(true);
  expect(await service.request('notifications')).toBe('granted');
});
