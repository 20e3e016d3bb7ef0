import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { knowledgeSchema, useUpdateAssistantConfig } from '@/assistant';
import { FormTextField } from '@/design';
import { EditorScreen } from '@/forms';
import type { ScreenProps } from '@/navigation';

export function KnowledgeScreen({ route }: ScreenProps<'AssistantKnowledge'>) {
  const { t } = useTranslation('assistant');
  const { knowledge } = route.params.config;
  const updateConfig = useUpdateAssistantConfig();
  const form = useForm({ resolver: zodResolver(knowledgeSchema), defaultValues: { knowledge } });

  return (
    <EditorScreen
      form={form}
      namespace="assistant"
      title={t('knowledge.title')}
      explanation={t('knowledge.explanation')}
      onSave={values => updateConfig.mutateAsync(values)}
    >
      <FormTextField
        control={form.control}
        name="knowledge"
        label={t('knowledge.label')}
        placeholder={t('knowledge.placeholder')}
        multiline
        style={styles.text}
      />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 340 } });
