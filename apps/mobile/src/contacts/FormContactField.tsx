import { useController, type FieldValues } from 'react-hook-form';
import type { Binding } from '@/design';
import { ContactPickerField } from './ContactPickerField';

/** The value is a contact ID, or an empty string while none is chosen. */
export function FormContactField<Values extends FieldValues, Output>({
  control,
  name,
}: Binding<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <ContactPickerField
      value={field.value || null}
      onChange={contactId => field.onChange(contactId)}
      error={fieldState.error?.message}
    />
  );
}
