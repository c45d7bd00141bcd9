import axios, {type AxiosRequestConfig} from 'axios';
import type {z} from 'zod';
import {CommunityError} from '../../domain/community/communityError';
import {RESPONSE_SCHEMAS} from './responseSchemas';

const REQUEST_TIMEOUT_MS = 10_000;

interface ApiRequest<Body> extends Pick<AxiosRequestConfig<unknown>, 'data' | 'params'> {
  schema: z.ZodType<Body>;
  token?: string;
}

type HttpClient = <Body>(
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE',
  url: string,
  request: ApiRequest<Body>,
) => Promise<Body>;

/** A response without the server's error body comes from a proxy, so it counts as unreachable. */
function convertToCommunityError(error: unknown): CommunityError {
  const body: unknown = axios.isAxiosError(error) ? error.response?.data : undefined;
  const refusal = RESPONSE_SCHEMAS.ErrorResponse.safeParse(body).data;
  return refusal
    ? new CommunityError(refusal.code, refusal.message)
    : new CommunityError('UNREACHABLE', String(error));
}

export function createHttpClient(baseUrl: string | null): HttpClient {
  return async (method, url, {schema, token, ...content}) => {
    if (baseUrl === null) {
      throw new CommunityError('UNREACHABLE', 'baseUrl is null');
    }
    const headers = token === undefined ? {} : {Authorization: `Bearer ${token}`};
    const response = await axios
      .request({baseURL: baseUrl, method, url, headers, timeout: REQUEST_TIMEOUT_MS, ...content})
      .catch((error: unknown) => Promise.reject(convertToCommunityError(error)));
    const body = schema.safeParse(response.data);
    if (!body.success) {
      throw new CommunityError('INVALID_RESPONSE', body.error.message);
    }
    return body.data;
  };
}
