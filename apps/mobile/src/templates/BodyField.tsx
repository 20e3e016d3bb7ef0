import Plus from 'lucide-react-native/icons/plus';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Column, FormTextField, useCursorInsertion } from '@/design';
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
  const { trackSelection, insertText } = useCursorInsertion(field.value, field.onChange);
  const insertVariable = (variable: string) => insertText(`{{${variable}}}`);

  return (
    <Column gap="xs">
      <FormTextField
        control={control}
        name="body"
        label={t('form.body')}
        placeholder={t('form.bodyPlaceholder')}
        hint={t('form.bodyHint')}
        multiline
        onSelectionChange={trackSelection}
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
