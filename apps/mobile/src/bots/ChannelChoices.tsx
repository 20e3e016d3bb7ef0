import Check from 'lucide-react-native/icons/check';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getChannelName } from '@/conversations';
import { Chip, ChipRow, Field } from '@/design';
import { CHANNEL_KINDS, type BotFormControl } from './botForm';

export function ChannelChoices({ control }: { control: BotFormControl }) {
  const { t } = useTranslation('bots');
  const { field, fieldState } = useController({ control, name: 'channelKinds' });
  return (
    <Field label={t('form.channels')} error={fieldState.error?.message}>
      <ChipRow wrap>
        {CHANNEL_KINDS.map(kind => {
          const isSelected = field.value.includes(kind);
          const otherKinds = field.value.filter(other => other !== kind);
          return (
            <Chip
              key={kind}
              label={getChannelName(kind)}
              icon={isSelected ? Check : undefined}
              isSelected={isSelected}
              onPress={() => field.onChange(isSelected ? otherKinds : [...otherKinds, kind])}
            />
          );
        })}
      </ChipRow>
    </Field>
  );
}
