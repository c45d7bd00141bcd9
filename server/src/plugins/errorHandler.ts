import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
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
