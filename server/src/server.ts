import closeWithGrace from 'close-with-grace';
import {buildApp} from './app.js';
import {loadConfig} from './config.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;

const config = loadConfig(process.env);
const app = await buildApp(config, {logger: true});

closeWithGrace({delay: SHUTDOWN_TIMEOUT_MS, logger: app.log}, async ({err, signal}) => {
  if (err) {
    app.log.fatal({err}, 'Shutting down after an uncaught error');
  } else {
    app.log.info({signal}, 'Shutting down');
  }
  // close() waits for busy connections, which must not stay alive after their last response.
  app.server.keepAliveTimeout = 1;
  await app.close();
});

await app.listen({port: config.port, host: config.host});
