import { onlineManager } from '@tanstack/react-query';
import type { AxiosError } from 'axios';
import { z } from 'zod';
import { i18n, NAMESPACES, type Namespace } from '@/i18n';

/** Error codes by field path, such as `{ 'branches.0.name': 'required' }`. */
export type FieldErrorCodes = Record<string, string>;

export class ApiError extends Error {
  override readonly name = 'ApiError';

  /** `status` is null when no response arrived. */
  constructor(
    readonly code: string,
    message: string,
    readonly status: number | null = null,
    readonly fieldErrors: FieldErrorCodes = {},
  ) {
    super(message);
  }

  /** Whether the same request may succeed later. */
  get isRetryable(): boolean {
    return this.status === null || this.status === 429 || this.status >= 500;
  }
}

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fieldErrors: z.record(z.string(), z.string()).optional(),
});

export function convertErrorResponse(status: number, data: unknown): ApiError {
  const { data: body } = errorBodySchema.safeParse(data);
  // A body in another format comes from a proxy that could not reach the API.
  return body
    ? new ApiError(body.code, body.message, status, body.fieldErrors)
    : new ApiError('network_error', `Status ${status} without an API error body`, status);
}

export function convertAxiosError({ response, message }: AxiosError): ApiError {
  return response
    ? convertErrorResponse(response.status, response.data)
    : new ApiError(onlineManager.isOnline() ? 'network_error' : 'offline', message);
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

function listNamespaces(firstNamespace: Namespace = 'common'): Namespace[] {
  return [firstNamespace, 'common', ...NAMESPACES];
}

/** Spanish text for `errors.<code>`, looked up in `namespace` first and then in every other one. */
export function getErrorCodeMessage(code: string, namespace?: Namespace): string {
  return i18n.t(`errors.${code}`, {
    ns: listNamespaces(namespace),
    defaultValue: i18n.t('errors.unknown'),
  });
}

/** Spanish text for anything thrown. */
export function getErrorMessage(error: unknown, namespace?: Namespace): string {
  return getErrorCodeMessage(error instanceof ApiError ? error.code : 'unknown', namespace);
}

/** Spanish text for `fieldErrors.<code>`. A code written `name:value` fills `{{value}}`. */
export function getFieldErrorMessage(code: string, namespace?: Namespace): string {
  const [name, ...valueParts] = code.split(':');
  return i18n.t(`fieldErrors.${name}`, {
    ns: listNamespaces(namespace),
    defaultValue: i18n.t('fieldErrors.invalid'),
    value: valueParts.join(':'),
  });
}
