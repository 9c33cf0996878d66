const { BLACKLISTED, UNKNOWN, WHITELISTED } = require('../test/people');
const { test, expect } = require('./support/fixtures');

const openWithBypass = async (app, profileName) => {
  await app.open();
  await app.choose(profileName);
  await app.openSettings();
  await app.press(/^Emergency bypass/, 'switch');
  await expect(app.findByRole('switch', /^Emergency bypass/)).toBeChecked();
  await app.press('Back');
};

const expectRinging = async (app, caller) => {
  await app.receiveCall(caller.number);
  await expect(app.findByRole('heading', caller.name)).toBeVisible();
  await expect(app.findByRole('button', 'Answer')).toBeVisible();
};

const expectRejected = async (app, caller) => {
  expect(await app.receiveCall(caller.number)).toBe('rejected');
  await expect(app.findByRole('button', 'Answer')).toBeHidden();
};

test('1. Meeting rejects untagged callers', async ({ app }) => {
  await app.open('first-launch');
  await app.completeOnboarding();
  await app.choose('Meeting');

  await expectRejected(app, UNKNOWN);

  expect(await app.simulate('getNotifications')).toMatchObject([
    { type: 'rejected' },
  ]);
  await app.openTab('Recents');
  await app.choose('Rejected');
  await expect(
    app.findRecentsRows(`${UNKNOWN.name}, Rejected by Meeting`),
  ).toHaveCount(1);
});

test('2. Meeting allows blacklisted callers', async ({ app }) => {
  await app.open();
  await app.choose('Meeting');
  await expectRinging(app, BLACKLISTED);
});

test('3. Focus rejects blacklisted callers', async ({ app }) => {
  await app.open();
  await app.choose('Focus');
  await expectRejected(app, BLACKLISTED);
});

test('4. Blacklist Only', async ({ app }) => {
  await app.open();
  await app.choose('Blacklist Only');
  await expectRejected(app, WHITELISTED);
  await expectRinging(app, BLACKLISTED);
});

test('5. Block All', async ({ app }) => {
  await openWithBypass(app, 'Block All');
  await expectRejected(app, WHITELISTED);
  await app.simulate('advanceClock', 45);
  await expectRejected(app, WHITELISTED);
});

test('6. Bypass within the window', async ({ app }) => {
  await openWithBypass(app, 'Focus');
  await expectRejected(app, UNKNOWN);
  await app.simulate('advanceClock', 120);

  await expectRinging(app, UNKNOWN);

  await app.press('Decline');
  await app.openTab('Recents');
  await expect(
    app.findRecentsRows(`${UNKNOWN.name}, Declined, Bypassed`),
  ).toHaveCount(1);
});

test('7. Bypass outside the window', async ({ app }) => {
  await openWithBypass(app, 'Focus');
  await expectRejected(app, UNKNOWN);
  await app.simulate('advanceClock', 240);
  await expectRejected(app, UNKNOWN);
});

test('8. Dual-SIM dialing', async ({ app }) => {
  await app.open();
  await app.openTab('Keypad');
  await app.typeOnKeypad('6465550119');

  await app.press('Call');
  await app.press(/^SIM 2/);

  await expect(app.findByRole('button', 'End call')).toBeVisible();
  await expect(app.findText('SIM 2')).toBeVisible();
  expect(await app.simulate('getPlacedCalls')).toEqual([
    { number: '6465550119', simSlot: 1 },
  ]);
});

test('9. Tagging from Recents', async ({ app }) => {
  await app.open();
  await app.choose('Focus');
  await expectRejected(app, UNKNOWN);
  await expect(app.findByRole('button', 'Whitelisted: 5')).toBeVisible();
  await app.openTab('Recents');

  await app.swipeLeft(app.findRecentsRows(UNKNOWN.name));
  await app.press('Whitelist');

  await app.openTab('Dashboard');
  await expect(app.findByRole('button', 'Whitelisted: 6')).toBeVisible();
  await expectRinging(app, UNKNOWN);
});

test('10. Delete my data', async ({ app, page }) => {
  await app.open();
  const deviceContacts = await app.simulate('getDeviceContacts');
  await app.choose('Focus');
  await app.openSettings();

  await app.press(/^Delete my data/);
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await app.press('Delete');

  await expect(app.findText('Only the calls you want')).toBeVisible();
  expect(await app.simulate('getDeviceContacts')).toEqual(deviceContacts);
  await app.press('Continue');
  await expect(app.findByRole('radio', 'Available')).toBeChecked();
  await expect(app.findByRole('button', 'Whitelisted: 0')).toBeVisible();
  await expect(app.findByRole('button', 'Blacklisted: 0')).toBeVisible();
});

test('11. Theme', async ({ app, page }) => {
  await app.open();
  const title = app.findByRole('heading', 'Dashboard');
  await expect(title).toHaveCSS('color', 'rgb(31, 31, 31)');

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(title).toHaveCSS('color', 'rgb(245, 243, 247)');
});

// The browser has no pull to refresh, so this check uses Re-sync.
test('12. Contact sync', async ({ app }) => {
  await app.open();
  const deviceContacts = await app.simulate('getDeviceContacts');
  const { photoUri } = deviceContacts.find(contact => contact.photoUri);
  await app.simulate('addDeviceContact', {
    displayName: 'Aaron New',
    numbers: ['(415) 555-0199'],
    photoUri,
  });

  await app.press('Menu');
  await app.press('Re-sync contacts');

  await app.openTab('Contacts');
  await app.choose('Untagged');
  await expect(
    app.findByRole('button', /^Aaron New/).getByTestId('avatar-photo'),
  ).toBeVisible();
});
