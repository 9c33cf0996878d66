/** A Wednesday morning in the browser's time zone. */
const START_TIME = '2027-01-13T09:41:00-08:00';

const KEY_NAMES = { '*': 'Star', '#': 'Pound' };
const SWIPE_DISTANCE = 190;

/** Operates the preview as its owner would, and the simulator as the world would. */
const createAppDriver = page => {
  const findByRole = (role, name) =>
    page.getByRole(role, { name, exact: true }).filter({ visible: true });
  const press = (name, role = 'button') => findByRole(role, name).click();

  return {
    findByRole,
    press,

    findText: text =>
      page.getByText(text, { exact: true }).filter({ visible: true }),

    open: async (scenario = 'onboarded') => {
      const query = { scenario, startTime: START_TIME, panel: 'hidden' };
      await page.goto(`/?${new URLSearchParams(query)}`);
      await page.getByRole('button', { name: /^(Menu|Skip)$/ }).waitFor();
    },

    /** Calls `window.simulator[method](...args)`. */
    simulate: (method, ...args) =>
      page.evaluate(call => window.simulator[call.method](...call.args), {
        method,
        args,
      }),

    choose: name => press(name, 'radio'),

    openTab: name => press(new RegExp(`^${name}`), 'tab'),

    openSettings: async () => {
      await press('Menu');
      await press('Settings');
    },

    typeOnKeypad: async keys => {
      for (const key of keys) {
        await press(KEY_NAMES[key] ?? key);
      }
    },

    swipeLeft: async locator => {
      const { x, y, width, height } = await locator.boundingBox();
      const start = x + width - 10;
      await page.mouse.move(start, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(start - SWIPE_DISTANCE, y + height / 2, {
        steps: 12,
      });
      await page.mouse.up();
    },
  };
};

module.exports = { createAppDriver };
