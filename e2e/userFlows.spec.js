const { UNKNOWN, WHITELISTED } = require('../test/people');
const { test, expect } = require('./support/fixtures');

const ONE_SIM = [{ slot: 0, carrierName: 'Personal' }];

test('Focus for 1 hour ends on time while the app is closed', async ({
  app,
}) => {
  await app.open();
  await app.choose('Focus');
  await app.press('Set end time');
  await app.press(/^1 hour/);
  await expect(app.findByRole('button', /^Until 10:4\d AM/)).toBeVisible();
  await app.simulate('closeApp');

  await app.simulate('advanceClock', 59 * 60);
  expect(await app.receiveCall(UNKNOWN.number)).toBe('rejected');

  await app.simulate('advanceClock', 2 * 60);
  expect(await app.receiveCall(UNKNOWN.number)).toBe('allowed');
  await expect(app.findByRole('button', 'Answer')).toBeVisible();
});

test('a call that launched the app returns the phone to its home screen', async ({
  app,
}) => {
  await app.open();
  await app.simulate('closeApp');
  await app.receiveCall(WHITELISTED.number);
  await app.press('Answer');

  await app.press('End call');

  await expect.poll(() => app.simulate('getAppState')).toBe('background');
});

test('a tap on a Recents row calls back', async ({ app }) => {
  await app.open();
  await app.simulate('setSims', ONE_SIM);
  await app.openTab('Recents');

  await app.findRecentsRows(WHITELISTED.name).first().click();

  await expect(app.findByRole('button', 'End call')).toBeVisible();
});

test('a swipe on a Recents row places no call', async ({ app }) => {
  await app.open();
  await app.simulate('setSims', ONE_SIM);
  await app.openTab('Recents');

  await app.swipeLeft(app.findRecentsRows(WHITELISTED.name).first());

  await expect(app.findByRole('button', 'Whitelist')).toBeVisible();
  expect(await app.simulate('getPlacedCalls')).toEqual([]);
});

test('a double tap on Call places one call', async ({ app }) => {
  await app.open();
  await app.simulate('setSims', ONE_SIM);
  await app.openTab('Keypad');
  await app.typeOnKeypad('6465550119');

  await app.findByRole('button', 'Call').dblclick();

  await expect(app.findByRole('button', 'End call')).toBeEnabled();
  expect(await app.simulate('getPlacedCalls')).toHaveLength(1);
});

test('a keypad key types at the cursor', async ({ app, page }) => {
  await app.open();
  await app.openTab('Keypad');
  const field = page.getByLabel('Phone number');
  await field.fill('415555012');
  // The field ignores the selection events that directly follow an edit.
  await app.simulate('advanceClock', 1);
  await field.press('ArrowLeft');

  await app.typeOnKeypad('3');

  await expect(field).toHaveValue('(415) 555-0132');
});

test('holding 0 types a plus and no zero', async ({ app, page }) => {
  await app.open();
  await app.openTab('Keypad');

  await app.findByRole('button', '0').click({ delay: 900 });

  await expect(page.getByLabel('Phone number')).toHaveValue('+');
});

test('a tap outside a sheet closes it', async ({ app }) => {
  await app.open();
  await app.choose('Focus');
  await app.press('Set end time');

  await app.findByRole('button', 'Close').click({ position: { x: 20, y: 20 } });

  await expect(app.findByRole('heading', 'Keep Focus for')).toBeHidden();
});

test('typing continues in the search field after the list was scrolled', async ({
  app,
  page,
}) => {
  await app.open();
  await app.openTab('Contacts');
  await page.getByTestId('contact-list').hover();
  await page.mouse.wheel(0, 600);

  await page.getByRole('searchbox').pressSequentially('maya', { delay: 150 });

  await expect(page.getByRole('searchbox')).toHaveValue('maya');
});
