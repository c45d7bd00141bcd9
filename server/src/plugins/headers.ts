import type {onRequestHookHandler} from 'fastify';

/** Keeps names and messages out of the phone's HTTP cache, which outlives a deleted profile. */
export const disableCaching: onRequestHookHandler = (_request, reply, done) => {
  reply.header('cache-control', 'no-store');
  done();
};

/** HTTP clients send a default Content-Type with an empty POST, which Fastify would refuse. */
export const ignoreContentTypeWithoutBody: onRequestHookHandler = ({headers}, _reply, done) => {
  const hasBody = Number(headers['content-length']) > 0 || 'transfer-encoding' in headers;
  if (!hasBody) {
    delete headers['content-type'];
  }
  done();
};
