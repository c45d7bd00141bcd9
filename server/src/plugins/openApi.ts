import swagger from '@fastify/swagger';
import type {FastifyInstance} from 'fastify';
import {ERROR_SCHEMAS} from '../schemas/errors.js';
import {FRIEND_SCHEMAS} from '../schemas/friends.js';
import {MESSAGE_SCHEMAS} from '../schemas/messages.js';
import {PROFILE_SCHEMAS} from '../schemas/profiles.js';

/** Registers the component schemas and `app.swagger()`. Must precede the routes. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  for (const schema of [
    ...PROFILE_SCHEMAS,
    ...FRIEND_SCHEMAS,
    ...MESSAGE_SCHEMAS,
    ...ERROR_SCHEMAS,
  ]) {
    app.addSchema(schema);
  }
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Awwab Friends API', version: '1.0.0'},
      components: {securitySchemes: {bearerToken: {type: 'http', scheme: 'bearer'}}},
      security: [{bearerToken: []}],
    },
    refResolver: {buildLocalReference: schema => schema.$id as string},
  });
}
