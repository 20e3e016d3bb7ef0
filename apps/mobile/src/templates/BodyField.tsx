import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Column, FormTextField } from '@/design';
import { getVariableLabel } from './labels';
import type { TemplateFormInput, TemplateFormValues } from './templateForm';
import { createVariableName } from './variables';

const COMMON_VARIABLES = ['name', 'business', 'date', 'time'];

interface BodyFieldProps {
  control: Control<TemplateFormInput, unknown, TemplateFormValues>;
}

/** The template's text, with chips that insert a variable at the cursor. */
export function BodyField({ control }: BodyFieldProps) {
  const { t } = useTranslation('templates');
  const { field } = useController({ control, name: 'body' });
  // Counted from the end, so that it stays right while text is typed or inserted before it.
  const charactersAfterCursor = useRef(0);

  function insertVariable(variable: string) {
    const cursor = field.value.length - charactersAfterCursor.current;
    field.onChange(`${field.value.slice(0, cursor)}{{${variable}}}${field.value.slice(cursor)}`);
  }

  return (
    <Column gap="xs">
      <FormTextField
        control={control}
        name="body"
        label={t('form.body')}
        placeholder={t('form.bodyPlaceholder')}
        hint={t('form.bodyHint')}
        multiline
        onSelectionChange={({ nativeEvent: { selection } }) => {
          charactersAfterCursor.current = Math.max(0, field.value.length - selection.end);
        }}
      />
      <ChipRow wrap>
        {COMMON_VARIABLES.map(variable => (
          <Chip
            key={variable}
            icon={Plus}
            label={getVariableLabel(variable)}
            accessibilityLabel={t('form.insert', { variable: getVariableLabel(variable) })}
            onPress={() => insertVariable(variable)}
          />
        ))}
        <Chip
          icon={Plus}
          label={t('form.insertOther')}
          onPress={() => insertVariable(createVariableName(field.value))}
        />
      </ChipRow>
    </Column>
  );
}
