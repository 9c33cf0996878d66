const { test, expect } = require('./support/fixtures');

const MIN_TARGET_SIZE = 48;
const CONTROL_ROLES = [
  'button',
  'radio',
  'switch',
  'checkbox',
  'tab',
  'textbox',
  'searchbox',
];
const LONG_NAME =
  'Alexandria Wilhelmina Featherstonehaugh-Cholmondeley the 3rd';

test.use({ viewport: { width: 320, height: 568 } });

/** Describes each control that has no name or is smaller than a touch target. */
const findFaultyControls = page =>
  CONTROL_ROLES.map(role => page.getByRole(role))
    .reduce((all, locator) => all.or(locator))
    .evaluateAll(
      (elements, minSize) =>
        elements
          .map(element => ({
            name: element.getAttribute('aria-label') ?? element.innerText,
            size: Math.min(element.offsetWidth, element.offsetHeight),
          }))
          .filter(({ name, size }) => !/\w/.test(name) || size < minSize),
      MIN_TARGET_SIZE,
    );

const SCREENS = {
  Dashboard: app => app.choose('Focus'),
  Keypad: app => app.openTab('Keypad'),
  Recents: app => app.openTab('Recents'),
  Contacts: app => app.openTab('Contacts'),
  Schedule: app => app.openTab('Schedule'),
  Settings: app => app.openSettings(),
  'Contact detail': async app => {
    await app.openTab('Contacts');
    await app.press(/^Aisha Bello/);
  },
  'the rule editor': async app => {
    await app.openTab('Schedule');
    await app.press('Add rule');
  },
  Onboarding: async app => {
    await app.simulate('setDefaultDialer', false);
    await app.press(/^Screening is off/);
  },
  'the call screen': async app => {
    await app.receiveCall(null);
    await app.press('Answer');
  },
};

for (const [screenName, openScreen] of Object.entries(SCREENS)) {
  test(`every control of ${screenName} is named and large enough`, async ({
    app,
    page,
  }) => {
    await app.open();
    await openScreen(app);
    await expect.poll(() => findFaultyControls(page)).toEqual([]);
  });
}

const receiveCallFromContact = async (app, displayName, number) => {
  await app.open('empty');
  await app.simulate('setDeviceContacts', [
    { id: '1', displayName, numbers: [number] },
  ]);
  await app.openTab('Contacts');
  await app.press('Sync now');
  await expect(app.findText('1 contact synced')).toBeVisible();
  await app.receiveCall(number);
};

test('a 60-character name leaves Answer and End on the screen', async ({
  app,
}) => {
  await receiveCallFromContact(app, LONG_NAME, '+14155550171');
  await expect(app.findByRole('button', 'Answer')).toBeInViewport({ ratio: 1 });
  await app.press('Answer');
  await app.press('Keypad');
  await expect(app.findByRole('button', 'End call')).toBeInViewport({
    ratio: 1,
  });
});

test('a number keeps its plus first beside a right-to-left name', async ({
  app,
}) => {
  await receiveCallFromContact(app, 'مريم الحسيني', '+971501234567');
  const number = app.findText('Mobile · +971 50 123 4567');
  await expect(number).toHaveCSS('direction', 'ltr');
});
