import { startSimulator } from '../testing/startSimulator';

const DATE = '2027-01-10T16:00:00.000Z';
const QUERY = { limit: 10, before: null, type: null, number: null };

const startWithCallLog = async () => {
  const context = await startSimulator();
  context.simulator.setCallLog([
    { number: '(415) 555-0132', type: 'outgoing', date: DATE },
    { number: '+14155550132', type: 'missed', date: DATE },
    { number: '', type: 'missed', date: DATE },
  ]);
  return context;
};

test('pages neither skip nor repeat entries of one date', async () => {
  const { simulator, telecom } = await startWithCallLog();
  const firstPage = await telecom.readCallLog({ ...QUERY, limit: 2 });
  const secondPage = await telecom.readCallLog({
    ...QUERY,
    before: firstPage.at(-1),
  });
  expect([...firstPage, ...secondPage]).toEqual(simulator.getCallLog());
});

test('the number filter accepts every spelling', async () => {
  const { telecom } = await startWithCallLog();
  const entries = await telecom.readCallLog({ ...QUERY, number: '4155550132' });
  expect(entries.map(entry => entry.type)).toEqual(['missed', 'outgoing']);
});

test('reading needs the Call Log permission', async () => {
  const { simulator, telecom } = await startWithCallLog();
  simulator.setPermission('callLog', false);
  await expect(telecom.readCallLog(QUERY)).rejects.toMatchObject({
    code: 'permission_denied',
  });
});
