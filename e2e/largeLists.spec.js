const { test, expect } = require('./support/fixtures');

const MAX_MOUNTED_ROWS = 60;

const expectBoundedRowCount = async rows => {
  await expect(rows.first()).toBeAttached();
  expect(await rows.count()).toBeLessThan(MAX_MOUNTED_ROWS);
};

test.beforeEach(({ app }) => app.open('large'));

test('Contacts mounts few rows, also under Contact detail', async ({
  app,
  page,
}) => {
  const rows = page.getByTestId('contact-list').locator('button');
  await app.openTab('Contacts');
  await expectBoundedRowCount(rows);

  await rows.first().click();

  await expect(app.findByRole('radio', 'None')).toBeVisible();
  await expectBoundedRowCount(rows);
});

test('Recents mounts few rows while it pages', async ({ app, page }) => {
  const list = page.getByTestId('recents-list');
  await app.openTab('Recents');
  await list.hover();

  // 100 rows are 7,200 high, so this offset lies beyond the second page.
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    const offset = await list.evaluate(element =>
      Math.max(
        ...[element, ...element.querySelectorAll('div')].map(
          node => node.scrollTop,
        ),
      ),
    );
    expect(offset).toBeGreaterThan(8000);
  }).toPass({ intervals: [200] });

  await expectBoundedRowCount(list.getByLabel(/^Details of /));
});

test('the Keypad mounts few suggestions', async ({ app, page }) => {
  await app.openTab('Keypad');
  await expectBoundedRowCount(page.getByLabel(/^Call .+/));
  await app.typeOnKeypad('2');
  await expectBoundedRowCount(page.getByLabel(/^Call .+/));
});
