import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { ApiError } from '@/api/errors';
import { applyApiError } from '@/forms';

/** Returns a function that validates and submits `form`, and resolves to whether it was saved. */
export function createFormSaver<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  submitValues: (values: Output) => Promise<unknown>,
): () => Promise<boolean> {
  return async () => {
    let isSaved = false;
    await form.handleSubmit(async values => {
      try {
        await submitValues(values);
        isSaved = true;
      } catch (error) {
        applyApiError(form, error, 'company');
        // Focusing scrolls the field, and so its error, into view.
        const [refusedField] = Object.keys(error instanceof ApiError ? error.fieldErrors : {});
        if (refusedField) {
          form.setFocus(refusedField as FieldPath<Values>);
        }
      }
    })();
    return isSaved;
  };
}
