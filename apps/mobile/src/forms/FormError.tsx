import { useEffect } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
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
  const message = error?.message;
  // The alert role alone is not announced by VoiceOver or TalkBack.
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return error ? (
    <InlineError message={message} onRetry={error.type === 'retryable' ? onRetry : undefined} />
  ) : null;
}
