const {readFileSync} = require('node:fs');
const {loadConfig, runServer} = require('metro');

const API_URL = `http://127.0.0.1:${Number(process.env.PORT ?? 3000)}`;

/** The address goes into the page, not the bundle, so Metro's cache is valid for any PORT. */
function servePage(request, response, next) {
  if (request.url.split('?')[0] !== '/') {
    next();
    return;
  }
  const page = readFileSync(require.resolve('./index.html'), 'utf8');
  response.setHeader('Content-Type', 'text/html; charset=utf-8');
  response.end(page.replace('</head>', `<meta name="api-url" content="${API_URL}" /></head>`));
}

async function servePreview() {
  const config = await loadConfig({config: require.resolve('./metro.config')});
  await runServer(config, {host: '127.0.0.1', unstable_extraMiddleware: [servePage]});
  console.log(`Browser preview: http://localhost:${config.server.port}`);
}

servePreview();
