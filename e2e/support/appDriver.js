const { expect } = require('@playwright/test');
const { escapeRegExp } = require('es-toolkit/string');

/** A Wednesday morning in the browser's time zone. */
const START_TIME = '2027-01-13T09:41:00-08:00';

const KEY_NAMES = { '*': 'Star', '#': 'Pound' };
const REQUIREMENT_NAMES = [
  'Contacts',
  'Phone',
  'Call Log',
  'Default phone app',
];
const SWIPE_DISTANCE = 190;

/** Operates the preview by role and label, and calls `window.simulator`. */
const createAppDriver = page => {
  const findByRole = (role, name) =>
    page.getByRole(role, { name, exact: true }).filter({ visible: true });
  const press = (name, role = 'button') => findByRole(role, name).click();

  /** Calls `window.simulator[method](...args)`. */
  const simulate = (method, ...args) =>
    page.evaluate(call => window.simulator[call.method](...call.args), {
      method,
      args,
    });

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

    simulate,

    /** Rings the phone, and resolves to the decision. */
    receiveCall: async number =>
      (await simulate('receiveCall', { number })).decision,

    /** The Recents rows whose label starts with `text`: the caller, then the outcome. */
    findRecentsRows: text =>
      page.getByLabel(new RegExp(`^${escapeRegExp(text)}`)),

    /** Selects an option, and waits until the app shows it as selected. */
    choose: async name => {
      await press(name, 'radio');
      await expect(findByRole('radio', name)).toBeChecked();
    },

    completeOnboarding: async () => {
      for (const name of REQUIREMENT_NAMES) {
        await press(`Grant ${name}`);
      }
      await press('Continue');
    },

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
