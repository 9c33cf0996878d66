const { createAppDriver } = require('./support/appDriver');
const { test, expect } = require('./support/fixtures');

test.use({ viewport: { width: 1280, height: 950 } });

test('the simulator panel rings a phone that was set up in Focus', async ({
  page,
}) => {
  await page.goto('/');
  const phone = createAppDriver(page.frameLocator('#phone-frame'));
  const panel = createAppDriver(page);
  const outcome = page.getByRole('status').first();

  await test.step('tag a contact and choose Focus', async () => {
    await phone.completeOnboarding();
    await phone.openTab('Contacts');
    await phone.findByRole('searchbox', 'Search name or number').fill('maya');
    await phone.press(/^Maya Okafor/);
    await phone.choose('Whitelist');
    await phone.press('Back');
    await phone.openTab('Dashboard');
    await phone.choose('Focus');
  });

  await test.step('the contact rings', async () => {
    await panel.press('Ring as Maya Okafor');
    await expect(phone.findByRole('heading', 'Maya Okafor')).toBeVisible();
    await phone.press('Decline');
  });

  await test.step('an unknown number is rejected', async () => {
    await panel.press('Ring as Unknown number');
    await expect(outcome).toContainText('Rejected: Unknown number');
    await expect(phone.findByRole('button', 'Rejected today: 1')).toBeVisible();
  });

  await test.step('a rejection while the app is closed is counted', async () => {
    await panel.simulate('closeApp');
    await panel.press('Ring as Private number');
    await expect(outcome).toContainText('Rejected: Private number');
    await panel.simulate('openApp');
    await expect(phone.findByRole('button', 'Rejected today: 2')).toBeVisible();
  });
});
