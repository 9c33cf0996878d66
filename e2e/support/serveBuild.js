const http = require('node:http');
const serveStatic = require('serve-static');

const serveFile = serveStatic(
  process.env.PREVIEW_OUTPUT_DIRECTORY ?? 'build/preview',
);

http
  .createServer((request, response) =>
    serveFile(request, response, () => response.writeHead(404).end()),
  )
  .listen(Number(process.argv[2]), '127.0.0.1');
