import Plus from 'lucide-react-native/icons/plus';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  ChipRow,
  Column,
  TextField,
  useCursorInsertion,
  type TextFieldProps,
} from '@/design';
import { formatPlaceholder, PLACEHOLDERS } from '../placeholders';
import type { CampaignFormValues } from './campaignForm';

interface PlaceholderFieldProps extends Pick<
  TextFieldProps,
  'label' | 'placeholder' | 'multiline'
> {
  control: Control<CampaignFormValues>;
  name: 'template' | 'subject' | `templateValues.${string}`;
  /** Also offers the sentence that tells customers how to opt out. */
  offersOptOutLine?: boolean;
}

/** A text field with chips that insert a placeholder at the cursor. */
export function PlaceholderField({
  control,
  name,
  offersOptOutLine = false,
  ...fieldProps
}: PlaceholderFieldProps) {
  const { t } = useTranslation('campaigns');
  const { field, fieldState } = useController({ control, name, defaultValue: '' });
  const { ref, value, onChange, onBlur } = field;
  const { trackSelection, insertText } = useCursorInsertion(value, onChange);

  return (
    <Column gap="xs">
      <TextField
        {...fieldProps}
        ref={ref}
        value={value}
        error={fieldState.error?.message}
        onChangeText={onChange}
        onBlur={onBlur}
        onSelectionChange={trackSelection}
      />
      <ChipRow wrap>
        {PLACEHOLDERS.map(placeholder => {
          const label = t(`editor.placeholders.${placeholder}`);
          return (
            <Chip
              key={placeholder}
              icon={Plus}
              label={label}
              accessibilityLabel={t('editor.insert', { label, field: fieldProps.label })}
              onPress={() => insertText(formatPlaceholder(placeholder))}
            />
          );
        })}
        {offersOptOutLine && !value.includes('BAJA') && (
          <Chip
            icon={Plus}
            label={t('editor.addOptOutLine')}
            onPress={() => onChange(`${value.trimEnd()}\n\n${t('editor.optOutLine')}`)}
          />
        )}
      </ChipRow>
    </Column>
  );
}
