const { test } = require('./fixtures');

const UNUSUAL_CONTACTS = [
  [
    'Alexandria Wilhelmina Featherstonehaugh-Cholmondeley the 3rd',
    '4155550171',
  ],
  ['مريم الحسيني', '+971501234567'],
  ['🍕 Pizza', '4155550172'],
  ['', '4155550173'],
].map(([displayName, number], index) => ({
  id: `unusual-${index}`,
  displayName,
  numbers: [number],
}));

test('keypad', async ({ app, capture }) => {
  await app.open();
  await app.openTab('Keypad');
  await capture('keypad-starred');
  await app.typeOnKeypad('6292');
  await capture('keypad-suggestions');
  await app.press(/^Call Maya/);
  await capture('keypad-sim-sheet');
  await app.press('Cancel');
  await app.typeOnKeypad('999999');
  await capture('keypad-no-match');
});

test('recents', async ({ app, page, capture }) => {
  await app.open();
  await app.choose('Focus');
  await app.simulate('receiveCall', { number: null });
  await app.simulate('receiveCall', { number: '+16465550119' });
  await app.openTab('Recents');
  await capture('recents');
  await app.swipeLeft(page.getByLabel(/^\(646\) 555-0119, /));
  await capture('recents-swiped');
  await app.press('Whitelist');
  await capture('recents-undo');
  await app.press('Details of (646) 555-0119');
  await capture('detail-unsaved');
  await app.press('Back');
  await app.choose('Rejected');
  await capture('recents-rejected');
  await app.findByRole('button', 'Details of Private number').first().click();
  await capture('detail-private');
  await app.press('Back');
  await app.simulate('setSims', [{ slot: 0, carrierName: 'Personal' }]);
  await app.choose('All');
  await capture('recents-single-sim');
});

test('contacts', async ({ app, page, capture }) => {
  await app.open();
  await app.openTab('Contacts');
  await capture('contacts');
  await app.press('Select contacts');
  await page.getByRole('checkbox').first().click();
  await capture('contacts-selection');
  await app.press('Set tag');
  await capture('contacts-tag-sheet');
  await app.press('Cancel');
  await app.press('Cancel selection');
  await app.press('Add');
  await capture('contacts-add');
  await app.press(/^Tag a number/);
  await page.getByLabel('Number to tag').fill('555 0132');
  await app.press('Save');
  await capture('contacts-tag-number');
  await app.press('Cancel');
  await page.getByRole('searchbox').fill('zzz');
  await capture('contacts-no-match');
  await page.getByRole('searchbox').fill('maya');
  await app.press(/^Maya Okafor/);
  await capture('detail');
});

test('empty and failed lists', async ({ app, capture }) => {
  await app.open('empty');
  for (const tab of ['Dashboard', 'Keypad', 'Recents', 'Contacts']) {
    await app.openTab(tab);
    await capture(`empty-${tab.toLowerCase()}`);
  }
  await app.simulate('failMethod', 'contacts.readAll');
  await app.press('Sync now');
  await capture('contacts-failed');
  await app.simulate('failMethod', 'telecom.readCallLog');
  await app.simulate('returnToForeground');
  await app.openTab('Recents');
  await capture('recents-failed');
});

test('unusual names', async ({ app, capture }) => {
  await app.open('empty');
  await app.simulate('setDeviceContacts', UNUSUAL_CONTACTS);
  await app.openTab('Contacts');
  await app.press('Sync now');
  await capture('unusual-contacts');
  await app.simulate('advanceClock', 10);
  await app.press(/^Alexandria/);
  await capture('unusual-detail');
  await app.simulate('receiveCall', { number: '+14155550171' });
  await capture('unusual-incoming');
  await app.press('Answer');
  await app.simulate('receiveCall', { number: '+971501234567' });
  await capture('unusual-waiting');
});

test('loading', async ({ app, capture }) => {
  await app.open('empty');
  await app.simulate('stallMethod', 'telecom.readCallLog');
  await app.openTab('Recents');
  await capture('recents-loading');
  await app.simulate('stallMethod', 'contacts.readAll');
  await app.openTab('Contacts');
  await app.press('Sync now');
  await capture('contacts-loading');
  await app.openTab('Dashboard');
  await capture('dashboard-syncing');
  await app.simulate('closeApp');
  await app.simulate('stallMethod', 'storage.getMany');
  await app.simulate('openApp');
  await capture('launch-loading');
});
