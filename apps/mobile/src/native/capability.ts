/** `unavailable` means that this device cannot provide the capability; screens hide its controls. */
export type Availability = 'available' | 'unavailable';

export interface Capability {
  readonly availability: Availability;
}

export type Unsubscribe = () => void;

export type NativeErrorCode =
  'cancelled' | 'file_missing' | 'http_error' | 'network_error' | 'no_viewer' | 'permission_denied';

/** An expected failure of a native module. `status` is set when `code` is `http_error`. */
export class NativeError extends Error {
  constructor(
    readonly code: NativeErrorCode,
    message: string,
    readonly status?: number,
  ) {
    super(message);
    this.name = 'NativeError';
  }
}

export function isNativeError(error: unknown, code: NativeErrorCode): error is NativeError {
  return error instanceof NativeError && error.code === code;
}
