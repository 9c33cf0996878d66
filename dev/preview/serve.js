const fs = require('node:fs');
const path = require('node:path');
const Metro = require('metro');
const { PROJECT_ROOT, STYLESHEETS, renderPage } = require('./page');

const HOST = '127.0.0.1';
const PORT = Number(process.env.PORT ?? 8090);
const BUNDLE_URL = '/dev/index.bundle?platform=web&lazy=false';
const LIVE_RELOAD_SCRIPT = 'dev/preview/liveReload.js';
const CONTENT_TYPES = { '.css': 'text/css', '.js': 'text/javascript' };

const servePageFiles = (request, response, next) => {
  const file = request.url.split('?')[0].slice(1);
  if (file === '') {
    response.setHeader('Content-Type', 'text/html');
    response.end(renderPage([BUNDLE_URL, `/${LIVE_RELOAD_SCRIPT}`]));
  } else if ([...STYLESHEETS, LIVE_RELOAD_SCRIPT].includes(file)) {
    response.setHeader('Content-Type', CONTENT_TYPES[path.extname(file)]);
    response.end(fs.readFileSync(path.join(PROJECT_ROOT, file)));
  } else {
    next();
  }
};

const startServer = async () => {
  const config = await Metro.loadConfig({
    config: path.join(__dirname, 'metro.config.js'),
    port: PORT,
  });
  await Metro.runServer(config, {
    host: HOST,
    unstable_extraMiddleware: [servePageFiles],
  });
  console.log(`Ringfence preview: http://${HOST}:${PORT}/`);
  console.log('The first load bundles the app, which can take a minute.');
};

startServer();
