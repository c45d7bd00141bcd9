import type {Socket} from 'node:net';
import type {
  ConnectionError,
  FastifyError,
  FastifyReply,
  FastifyRequest,
  FastifySchemaValidationError,
} from 'fastify';
import {ApiError} from '../domain/errors.js';

/** Sends `error` as an ErrorResponse. The log entry has the route pattern, never request data. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const {statusCode, code, message} = convertToApiError(error);
  const logFields = {method: request.method, route: request.routeOptions.url, code};
  if (code === 'INTERNAL_ERROR') {
    request.log.error({...logFields, err: error}, 'Request failed');
  } else {
    request.log.info(logFields, 'Request refused');
  }
  reply.code(statusCode).send({code, message});
}

export function handleUnknownRoute(request: FastifyRequest, reply: FastifyReply): void {
  handleError(new ApiError('ROUTE_NOT_FOUND'), request, reply);
}

/** Sends an ErrorResponse for a request that Node refuses before routing, such as oversized headers. */
export function handleClientError(error: ConnectionError, socket: Socket): void {
  if (socket.writable) {
    const {code, message} = new ApiError('INVALID_REQUEST', error.message);
    const body = JSON.stringify({code, message});
    const headerLines = [
      'HTTP/1.1 400 Bad Request',
      'Connection: close',
      'Content-Type: application/json',
      `Content-Length: ${Buffer.byteLength(body)}`,
    ];
    socket.write(`${headerLines.join('\r\n')}\r\n\r\n${body}`);
  }
  socket.destroy();
}

/** Omits "must be null" and "must match a schema in anyOf", which Ajv adds for a nullable field. */
export function formatSchemaErrors(
  errors: FastifySchemaValidationError[],
  requestPart: string,
): Error {
  const messages = errors
    .filter(({keyword, params}) => keyword !== 'anyOf' && params.type !== 'null')
    .map(({instancePath, message}) => `${requestPart}${instancePath} ${message}`);
  return new Error(messages.join(', '));
}

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const {statusCode = 500} = error;
  if (statusCode === 413) {
    return new ApiError('PAYLOAD_TOO_LARGE');
  }
  if (statusCode === 415) {
    return new ApiError('UNSUPPORTED_MEDIA_TYPE');
  }
  return statusCode < 500
    ? new ApiError('INVALID_REQUEST', error.message)
    : new ApiError('INTERNAL_ERROR');
}
