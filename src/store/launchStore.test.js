import { createPhone } from '../../test/createPhone';
import { flushPromises, launchStores } from '../../test/launchStores';

test.each([
  ['first-launch', 'onboarding'],
  ['limited', 'tabs'],
  ['onboarded', 'tabs'],
])('the %s scenario opens on %s', async (scenario, expectedPhase) => {
  const { getLaunch } = await launchStores(await createPhone(scenario));
  expect(getLaunch().phase).toBe(expectedPhase);
});

test('a lost requirement opens Onboarding only at the next launch', async () => {
  const { simulator, getLaunch } = await launchStores(await createPhone());
  simulator.setPermission('callLog', false);
  await flushPromises();
  expect(getLaunch().phase).toBe('tabs');
  expect((await launchStores(simulator)).getLaunch().phase).toBe('onboarding');
});

describe('on a first launch with the Contacts permission', () => {
  let app;
  const finishOnboarding = async isSkipped => {
    await app.getLaunch().finishOnboarding({ isSkipped });
    await flushPromises();
  };

  beforeEach(async () => {
    app = await launchStores(await createPhone('first-launch'));
    await app.getDevice().requestAccess('contacts');
    await flushPromises();
  });

  test('nothing is stored before Continue or Skip', () => {
    expect(app.simulator.getStoredValues()).toEqual({});
  });

  test.each([
    ['Continue', false],
    ['Skip', true],
  ])('%s runs the first sync', async (_, isSkipped) => {
    await finishOnboarding(isSkipped);
    expect(app.getData().addressBook.contacts).toHaveLength(35);
  });

  test('Continue asks for notifications', async () => {
    await finishOnboarding(false);
    expect(app.getDevice().access.notifications).toBe('granted');
  });

  test('Skip is remembered', async () => {
    await finishOnboarding(true);
    expect((await launchStores(app.simulator)).getLaunch().phase).toBe('tabs');
  });

  test('the tabs open even if storage fails', async () => {
    app.simulator.failMethod('storage.setMany');
    await finishOnboarding(true);
    expect(app.getLaunch().phase).toBe('tabs');
  });
});

test('granting Contacts after Skip runs the first sync', async () => {
  const app = await launchStores(await createPhone('limited'));
  await app.getDevice().requestAccess('contacts');
  await flushPromises();
  expect(app.getData().addressBook.contacts).toHaveLength(35);
});

test('a request sent while the app was closed stays until it is cleared', async () => {
  const simulator = await createPhone();
  simulator.openTelLink('tel:%2B12025550143');
  const { getLaunch } = await launchStores(simulator);
  simulator.returnToForeground();
  await flushPromises();
  expect(getLaunch().launchRequest).toEqual({
    type: 'dial',
    number: '+12025550143',
  });
  getLaunch().clearLaunchRequest();
  expect(getLaunch().launchRequest).toBeNull();
});
