import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { formatNumber } from '@/format';
import { SegmentedControl } from '../SegmentedControl';

import type { OptionValue } from '../sheet/OptionSheet';
import { Column, Row } from '../Stack';
import { Switch } from '../Switch';
import { Text } from '../Text';
import { DateField, type DateFieldProps } from './DateField';
import { Field, type FieldProps } from './Field';
import { SelectField, type SelectFieldProps } from './SelectField';
import { TagsField, type TagsFieldProps } from './TagsField';
import { TextField, type TextFieldProps } from './TextField';

/** Twelve digits and their separators, which stays a safe integer. */
const MAX_NUMBER_LENGTH = 15;

export interface Binding<Values extends FieldValues, Output = Values> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type Bound<Props, Values extends FieldValues, Output> = Binding<Values, Output> &
  Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'error'>;

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<TextFieldProps, Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

/** The value is a non-negative integer, or null while the field is empty. */
export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<TextFieldProps, Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  function changeText(text: string) {
    // A pasted amount such as "45.000,50" loses its decimals instead of growing a hundredfold.
    const digits = text.replace(/,\d{1,2}$/, '').replace(/\D/g, '');
    onChange(digits === '' ? null : Number(digits));
  }

  return (
    <TextField
      keyboardType="number-pad"
      maxLength={MAX_NUMBER_LENGTH}
      {...props}
      ref={ref}
      value={typeof value === 'number' ? formatNumber(value) : ''}
      onChangeText={changeText}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

/** The value is whole pesos, or null while the field is empty. */
export function FormMoneyField<Values extends FieldValues, Output>(
  props: Bound<TextFieldProps, Values, Output>,
) {
  return <FormNumberField prefix="$" placeholder="0" {...props} />;
}

interface SwitchFieldProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchField({ label, hint, value, onChange, disabled }: SwitchFieldProps) {
  return (
    <Row gap="md">
      <Column fill gap="none">
        <Text weight="bold">{label}</Text>
        {hint ? (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        ) : null}
      </Column>
      <Switch label={label} value={value} onValueChange={onChange} disabled={disabled} />
    </Row>
  );
}

export function FormSwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<SwitchFieldProps, Values, Output>) {
  const { field } = useController({ control, name });
  return <SwitchField {...props} value={Boolean(field.value)} onChange={field.onChange} />;
}

interface ChoiceFieldProps extends FieldProps {
  options: readonly { value: string; label: string }[];
}

/** A segmented control, for two or three short options. */
export function FormChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...fieldProps
}: Bound<ChoiceFieldProps, Values, Output>) {
  const { field } = useController({ control, name });
  return (
    <Field {...fieldProps}>
      <SegmentedControl<string> options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<SelectFieldProps<OptionValue>, Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<DateFieldProps, Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      {...props}
      value={field.value || null}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormTagsField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<TagsFieldProps, Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TagsField
      {...props}
      includesDraft
      value={field.value ?? []}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
