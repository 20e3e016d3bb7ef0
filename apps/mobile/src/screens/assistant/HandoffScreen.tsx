import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { handoffSchema, useUpdateAssistantConfig } from '@/assistant';
import { Banner, FormTagsField } from '@/design';
import { EditorScreen } from '@/forms';
import type { ScreenProps } from '@/navigation';

export function HandoffScreen({ route }: ScreenProps<'AssistantHandoff'>) {
  const { t } = useTranslation('assistant');
  const { handoffKeywords } = route.params.config;
  const updateConfig = useUpdateAssistantConfig();
  const form = useForm({
    resolver: zodResolver(handoffSchema),
    defaultValues: { handoffKeywords },
  });

  return (
    <EditorScreen
      form={form}
      namespace="assistant"
      title={t('handoff.title')}
      explanation={t('handoff.explanation')}
      onSave={values => updateConfig.mutateAsync(values)}
    >
      <FormTagsField
        control={form.control}
        name="handoffKeywords"
        label={t('handoff.label')}
        placeholder={t('handoff.placeholder')}
      />
      <Banner tone="assistant" message={t('handoff.otherReasons')} />
    </EditorScreen>
  );
}
