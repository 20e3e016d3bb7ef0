import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  botSchema,
  ChannelChoices,
  getBotFormValues,
  StepList,
  useDeleteBot,
  useSaveBot,
} from '@/bots';
import {
  FormChoiceField,
  FormSwitchField,
  FormTagsField,
  FormTextField,
  SectionLabel,
  Text,
} from '@/design';
import { EditorScreen } from '@/forms';
import type { ScreenProps } from '@/navigation';

const TRIGGERS = ['first_message', 'keyword'] as const;
const PLACEHOLDER_EXAMPLES = { name: '{{name}}', business: '{{business}}', answer: '{{Barrio}}' };

export function BotFormScreen({ route }: ScreenProps<'BotForm'>) {
  const { t } = useTranslation('bots');
  const bot = route.params?.bot;
  const saveBot = useSaveBot(bot?.id);
  const deleteBot = useDeleteBot();
  const [defaultValues] = useState(() => getBotFormValues(bot));
  const form = useForm({ resolver: zodResolver(botSchema), defaultValues });
  const { control } = form;
  const trigger = useWatch({ control, name: 'trigger' });

  return (
    <EditorScreen
      form={form}
      namespace="bots"
      title={t(bot ? 'form.editTitle' : 'form.newTitle')}
      onSave={values => saveBot.mutateAsync(values)}
      deletion={
        bot && {
          label: t('form.delete'),
          question: t('form.deleteQuestion', { name: bot.name }),
          message: t('form.deleteMessage'),
          run: () => deleteBot.mutateAsync(bot.id),
        }
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
      />
      <FormChoiceField
        control={control}
        name="trigger"
        label={t('form.trigger')}
        options={TRIGGERS.map(value => ({ value, label: t(`triggers.${value}.name`) }))}
      />
      {trigger === 'keyword' && (
        <FormTagsField
          control={control}
          name="keywords"
          label={t('form.keywords')}
          placeholder={t('form.keywordsPlaceholder')}
        />
      )}
      <ChannelChoices control={control} />
      <FormSwitchField control={control} name="active" label={t('active')} />
      <SectionLabel>{t('steps.title')}</SectionLabel>
      <StepList control={control} />
      <Text variant="caption" color="textMuted">
        {t('steps.placeholders', PLACEHOLDER_EXAMPLES)}
      </Text>
    </EditorScreen>
  );
}
