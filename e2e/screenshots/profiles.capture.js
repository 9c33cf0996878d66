const { test } = require('./fixtures');

const PROFILES = [
  'Available',
  'Meeting',
  'Blacklist Only',
  'Block All',
  'Focus',
];

test('profiles', async ({ app, capture }) => {
  await app.open();
  for (const profile of PROFILES) {
    await app.choose(profile);
    await capture(`dashboard-${profile.toLowerCase().replace(' ', '-')}`);
  }
  await app.press('Set end time');
  await capture('dashboard-end-time-sheet');
  await app.press(/^1 hour/);
  await capture('dashboard-timed');
  await app.simulate('failMethod', 'storage.setMany', { isOnce: true });
  await app.press('Meeting', 'radio');
  await capture('dashboard-error-toast');
});

test('dashboard notices', async ({ app, capture }) => {
  await app.open();
  await app.choose('Block All');
  await app.openTab('Keypad');
  await app.typeOnKeypad('911');
  await app.press('Call');
  await app.simulate('advanceClock', 60);
  await app.openTab('Dashboard');
  await capture('dashboard-emergency');
  await app.simulate('closeApp');
  await app.simulate('damageStoredValue', 'contactTags');
  await app.simulate('setPermission', 'notifications', false);
  await app.simulate('openApp');
  await capture('dashboard-unreadable');
  await app.press(/^Couldn’t read/);
  await capture('dashboard-unreadable-dialog');
});

test('schedule', async ({ app, capture }) => {
  await app.open();
  await app.openTab('Schedule');
  await capture('schedule-empty');
  await app.press(/^Sleep/);
  await capture('schedule-editor');
  await app.press('Save');
  await app.press('Add rule');
  await app.press('All day', 'switch');
  await capture('schedule-overlap');
  await app.press('Back');
  await capture('schedule-discard');
  await app.press('Keep editing');
  await app.press('All day', 'switch');
  await app.press('Save');
  await capture('schedule');
  await app.openTab('Dashboard');
  await capture('dashboard-scheduled');
  await app.choose('Available');
  await capture('dashboard-schedule-overridden');
});
