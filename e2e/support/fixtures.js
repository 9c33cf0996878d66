const base = require('@playwright/test');
const { createAppDriver } = require('./appDriver');

// react-native-web logs this whenever a modal or a screen listens for Back.
const EXPECTED_ERROR = /BackHandler is not supported on web/;

const test = base.test.extend({
  app: ({ page }, runTest) => runTest(createAppDriver(page)),

  // Fails every test on a page error or a request that leaves the preview's origin.
  pageMonitor: [
    async ({ page, context, baseURL }, runTest) => {
      const problems = [];
      await context.route(
        url => url.origin !== baseURL,
        route => {
          problems.push(`Request to ${route.request().url()}`);
          return route.abort();
        },
      );
      page.on('websocket', socket =>
        problems.push(`WebSocket ${socket.url()}`),
      );
      page.on('pageerror', error => problems.push(error.stack));
      page.on('console', message => {
        if (
          message.type() === 'error' &&
          !EXPECTED_ERROR.test(message.text())
        ) {
          problems.push(message.text());
        }
      });

      await runTest();

      base.expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

module.exports = { test, expect: base.expect };
