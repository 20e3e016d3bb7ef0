import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { http } from '@/api/http';

export interface FakeRequest {
  /** Method and path, such as `GET /contacts`. */
  route: string;
  params: Record<string, unknown>;
  body: unknown;
  authorization: unknown;
}

class FakeResponse {
  constructor(
    readonly status: number | null,
    readonly body?: unknown,
  ) {}
}

/** A response body, a result of `createErrorResponse`, or a function that returns either. */
export type FakeHandler = ((request: FakeRequest) => unknown) | object | string | null;

export const NETWORK_FAILURE = new FakeResponse(null);

export function createErrorResponse(
  status: number,
  code: string,
  fieldErrors: Record<string, string> = {},
): object {
  return new FakeResponse(status, { code, message: code, fieldErrors });
}

export function createPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

/** Answers the app's HTTP requests from `handlers`, keyed by route. Other routes get 404. */
export function installFakeApi(handlers: Record<string, FakeHandler> = {}) {
  const requests: FakeRequest[] = [];

  async function getResponse(request: FakeRequest): Promise<FakeResponse> {
    const handler = handlers[request.route];
    if (handler === undefined) {
      return new FakeResponse(404, {
        code: 'not_found',
        message: `No handler for ${request.route}`,
      });
    }
    const result: unknown = typeof handler === 'function' ? await handler(request) : handler;
    return result instanceof FakeResponse ? result : new FakeResponse(200, result);
  }

  http.defaults.adapter = async (config: InternalAxiosRequestConfig<unknown>) => {
    const request: FakeRequest = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      params: { ...(config.params as Record<string, unknown> | undefined) },
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      authorization: config.headers.Authorization,
    };
    requests.push(request);
    const { status, body } = await getResponse(request);
    if (status === null) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response: AxiosResponse = { status, statusText: '', data: body, headers: {}, config };
    if (status >= 400) {
      throw new AxiosError(`Status ${status}`, undefined, config, undefined, response);
    }
    return response;
  };

  return {
    requests,
    getRequests: (route: string) => requests.filter(request => request.route === route),
    setHandler(route: string, handler: FakeHandler) {
      handlers = { ...handlers, [route]: handler };
    },
  };
}

export type FakeApi = ReturnType<typeof installFakeApi>;
