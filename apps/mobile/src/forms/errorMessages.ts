import { useCallback } from 'react';
import { ApiError, getErrorMessage, getFieldErrorMessage } from '@/api/errors';
import { useToast } from '@/design';
import type { Namespace } from '@/i18n';

/** The text of an error shown outside a form: its first field error, else its code. */
export function getFirstErrorMessage(error: unknown, namespace?: Namespace): string {
  const [fieldCode] = error instanceof ApiError ? Object.values(error.fieldErrors) : [];
  return fieldCode ? getFieldErrorMessage(fieldCode, namespace) : getErrorMessage(error, namespace);
}

/** Returns a function that shows a failed action in a toast, for use as a mutation's `onError`. */
export function useErrorToast(namespace?: Namespace): (error: unknown) => void {
  const showToast = useToast();
  return useCallback(
    error => showToast({ message: getFirstErrorMessage(error, namespace), tone: 'danger' }),
    [namespace, showToast],
  );
}
