import { useEffect } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { InlineError } from '@/design';

interface FormErrorProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** Submits again. Offered only when the same request may succeed later. */
  onRetry?: () => void;
  /** Also says that a field has an error, for a long form where that field can be off screen. */
  reportsFieldErrors?: boolean;
}

/** Shows the error that `applyApiError` could not put under a field. */
export function FormError<Values extends FieldValues, Output>({
  control,
  onRetry,
  reportsFieldErrors = false,
}: FormErrorProps<Values, Output>) {
  const { t } = useTranslation();
  const { root: error, ...fieldErrors } = useFormState({ control }).errors;
  const hasFieldErrors = reportsFieldErrors && Object.keys(fieldErrors).length > 0;
  const message = error?.message ?? (hasFieldErrors ? t('checkFields') : undefined);

  // The alert role alone is not announced by VoiceOver or TalkBack.
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <InlineError message={message} onRetry={error?.type === 'retryable' ? onRetry : undefined} />
  ) : null;
}
