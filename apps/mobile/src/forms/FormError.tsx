import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { InlineError } from '@/design';

interface FormErrorProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** Submits again. Offered only when the same request may succeed later. */
  onRetry?: () => void;
}

/** Shows the error that `applyApiError` could not put under a field. */
export function FormError<Values extends FieldValues, Output>({
  control,
  onRetry,
}: FormErrorProps<Values, Output>) {
  const error = useFormState({ control }).errors.root;
  return error ? (
    <InlineError
      message={error.message}
      onRetry={error.type === 'retryable' ? onRetry : undefined}
    />
  ) : null;
}
