const { test } = require('./fixtures');

test('onboarding', async ({ app, capture }) => {
  await app.open('first-launch');
  await capture('onboarding-start');
  await app.simulate('setPermissionAnswer', 'callLog', 'denied');
  await app.press('Grant Contacts');
  await app.press('Grant Phone');
  await app.press('Grant Call Log');
  await capture('onboarding-denied');
  await app.simulate('setPermissionAnswer', 'callLog', 'permanentlyDenied');
  await app.simulate('setRoleAnswer', 'denied');
  await app.press('Grant Call Log');
  await app.press('Grant Default phone app');
  await capture('onboarding-permanently-denied');
  await app.simulate('setPermission', 'callLog', true);
  await app.simulate('setDefaultDialer', true);
  await capture('onboarding-granted');
  await app.press('Continue');
  await app.choose('Focus');
  await capture('dashboard-nobody-can-ring');
  await app.openTab('Contacts');
  await capture('contacts-starred-offer');
});

test('limited mode', async ({ app, capture }) => {
  await app.open('limited');
  for (const tab of [
    'Dashboard',
    'Keypad',
    'Recents',
    'Contacts',
    'Schedule',
  ]) {
    await app.openTab(tab);
    await capture(`limited-${tab.toLowerCase()}`);
  }
});

test('settings', async ({ app, capture }) => {
  await app.open();
  await app.press('Menu');
  await capture('dashboard-menu');
  await app.press('Settings');
  await capture('settings');
  await app.press(/^Delete my data/);
  await capture('settings-delete');
  await app.press('Cancel');
  await app.simulate('setSims', [{ slot: 0, carrierName: 'Personal' }]);
  await capture('settings-single-sim');
});
