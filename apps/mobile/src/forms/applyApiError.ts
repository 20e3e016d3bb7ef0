import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { ApiError, getErrorMessage, getFieldErrorMessage } from '@/api/errors';
import type { Namespace } from '@/i18n';

/**
 * Shows a failed submit in the form: field errors under their fields, and anything that belongs to
 * no field in `formState.errors.root`, which `FormError` renders.
 */
export function applyApiError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
  namespace?: Namespace,
): void {
  const fieldErrors = Object.entries(error instanceof ApiError ? error.fieldErrors : {});
  const values = form.getValues();
  const formFieldErrors = fieldErrors.filter(([path]) => get(values, path) !== undefined);

  for (const [path, code] of formFieldErrors) {
    form.setError(path as FieldPath<Values>, {
      type: 'server',
      message: getFieldErrorMessage(code, namespace),
    });
  }
  if (formFieldErrors.length === 0 || formFieldErrors.length < fieldErrors.length) {
    const type = error instanceof ApiError && error.isRetryable ? 'retryable' : 'server';
    form.setError('root', { type, message: getErrorMessage(error, namespace) });
  }
}
