import axios, { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { ApiError, convertAxiosError } from './errors';

const REQUEST_TIMEOUT_MS = 20_000;

/** Arrays are sent as `tag=a&tag=b`. */
export const http = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: { indexes: null },
});

export function setApiUrl(apiUrl: string): void {
  http.defaults.baseURL = apiUrl;
}

/** The absolute URL of an API path, for requests that native modules make. */
export function getApiUrl(path: string): string {
  return http.getUri({ url: path });
}

/** Returns the response body, or throws `ApiError`. */
export async function sendRequest(config: AxiosRequestConfig): Promise<unknown> {
  try {
    return (await http.request<unknown>(config)).data;
  } catch (error) {
    throw isAxiosError(error) && !isCancel(error) ? convertAxiosError(error) : error;
  }
}

export function parseResponse<Data>(schema: z.ZodType<Data>, body: unknown, url: string): Data {
  const result = schema.safeParse(body);
  if (!result.success) {
    const paths = result.error.issues.map(issue => `${issue.path.join('.')} (${issue.code})`);
    throw new ApiError(
      'invalid_response',
      `Invalid response from ${url}: ${paths.join(', ')}`,
      200,
    );
  }
  return result.data;
}
