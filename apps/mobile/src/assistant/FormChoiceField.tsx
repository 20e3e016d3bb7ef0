import { useController, type FieldValues } from 'react-hook-form';
import { Field, SegmentedControl, type Binding } from '@/design';

interface FormChoiceFieldProps<Values extends FieldValues, Output> extends Binding<Values, Output> {
  label: string;
  hint?: string;
  options: readonly { value: string; label: string }[];
}

/** A labelled segmented control, for two or three short options. */
export function FormChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...fieldProps
}: FormChoiceFieldProps<Values, Output>) {
  const { field } = useController({ control, name });
  return (
    <Field {...fieldProps}>
      <SegmentedControl<string> options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
