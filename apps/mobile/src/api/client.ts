import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { getSession } from '@/state/sessionStore';
import { parseResponse, sendRequest } from './http';
import { sendWithRefresh } from './tokens';

export { getApiUrl } from './http';

type RequestOptions = Pick<AxiosRequestConfig, 'params' | 'responseType' | 'signal' | 'timeout'>;

/** The schema of a response whose body is not used. */
export const noContent = z.unknown().transform(() => undefined);

async function sendAuthorizedRequest(config: AxiosRequestConfig): Promise<unknown> {
  const session = getSession();
  return session
    ? sendWithRefresh(session, headers => sendRequest({ ...config, headers }))
    : sendRequest(config);
}

async function requestData<Data>(
  config: AxiosRequestConfig & { url: string },
  schema: z.ZodType<Data>,
): Promise<Data> {
  return parseResponse(schema, await sendAuthorizedRequest(config), config.url);
}

function createWriteMethod(method: 'POST' | 'PUT' | 'PATCH') {
  return <Data>(url: string, data: unknown, schema: z.ZodType<Data>, options?: RequestOptions) =>
    requestData({ ...options, method, url, data }, schema);
}

/** Every method validates the response against `schema` and rejects with `ApiError`. */
export const api = {
  get: <Data>(url: string, schema: z.ZodType<Data>, options?: RequestOptions) =>
    requestData({ ...options, method: 'GET', url }, schema),
  post: createWriteMethod('POST'),
  put: createWriteMethod('PUT'),
  patch: createWriteMethod('PATCH'),
  delete: (url: string, options?: RequestOptions & { data?: unknown }) =>
    requestData({ ...options, method: 'DELETE', url }, noContent),
};
