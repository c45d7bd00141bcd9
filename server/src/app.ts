import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, {LogController, type FastifyInstance, type FastifyServerOptions} from 'fastify';
import type {Database} from 'better-sqlite3';
import type {Config} from './config.js';
import {startCheckpoints} from './database/checkpoints.js';
import {openDatabase} from './database/open.js';
import {MAX_REQUEST_BODY_BYTES} from './domain/limits.js';
import {requireAuthentication} from './plugins/authentication.js';
import {
  formatSchemaErrors,
  handleClientError,
  handleError,
  handleUnknownRoute,
} from './plugins/errorHandler.js';
import {disableCaching, ignoreContentTypeWithoutBody} from './plugins/headers.js';
import {registerOpenApi} from './plugins/openApi.js';
import {scheduleMaintenance} from './plugins/maintenance.js';
import {createRepositories} from './repositories/index.js';
import {registerFriendRoutes} from './routes/friends.js';
import {registerHealthRoute} from './routes/health.js';
import {registerMessageRoutes} from './routes/messages.js';
import {registerProfileRoutes} from './routes/profile.js';
import {registerSignUpRoute} from './routes/signUp.js';

const REQUEST_TIMEOUT_MS = 15_000;

/** Builds the app without listening. Closing the app closes its database. */
export async function buildApp(
  config: Config,
  {logger}: Pick<FastifyServerOptions, 'logger'>,
): Promise<FastifyInstance> {
  const app = Fastify({
    logger,
    // Fastify's request log includes the client address and the ids in the URL.
    logController: new LogController({disableRequestLogging: true}),
    ajv: {customOptions: {coerceTypes: false}},
    bodyLimit: MAX_REQUEST_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies,
    clientErrorHandler: handleClientError,
    frameworkErrors: handleError,
    schemaErrorFormatter: formatSchemaErrors,
    // Fastify's own 503 is not an ErrorResponse, so requests are served until the server closes.
    return503OnClosing: false,
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  app.removeContentTypeParser('text/plain');
  app.addHook('onRequest', disableCaching);
  app.addHook('onRequest', ignoreContentTypeWithoutBody);
  if (config.corsOrigins.length > 0) {
    await app.register(cors, {
      origin: config.corsOrigins,
      methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    });
  }
  await app.register(rateLimit, {global: false});
  await registerOpenApi(app);

  const database = openDatabase(config.databasePath);
  const stopCheckpoints = startCheckpoints(database);
  app.addHook('onClose', async () => {
    await stopCheckpoints();
    database.close();
  });
  scheduleMaintenance(app, database);
  registerRoutes(app, database, config);
  return app;
}

function registerRoutes(app: FastifyInstance, database: Database, config: Config): void {
  const repositories = createRepositories(database);
  registerHealthRoute(app, database);
  registerSignUpRoute(app, repositories, config.profileRateLimitPerHour);
  app.register((authenticatedScope, _options, done) => {
    requireAuthentication(authenticatedScope, repositories);
    registerProfileRoutes(authenticatedScope, repositories);
    registerFriendRoutes(authenticatedScope, repositories);
    registerMessageRoutes(authenticatedScope, repositories);
    done();
  });
}
