import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUpdateAssistantConfig, vocabularySchema } from '@/assistant';
import { Button, Column, FormTextField, IconButton, Panel, spacing } from '@/design';
import { EditorScreen } from '@/forms';
import type { ScreenProps } from '@/navigation';

export function VocabularyScreen({ route }: ScreenProps<'AssistantVocabulary'>) {
  const { t } = useTranslation('assistant');
  const { synonyms } = route.params.config;
  const updateConfig = useUpdateAssistantConfig();
  const form = useForm({ resolver: zodResolver(vocabularySchema), defaultValues: { synonyms } });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'synonyms' });

  return (
    <EditorScreen
      form={form}
      namespace="assistant"
      title={t('vocabulary.title')}
      explanation={t('vocabulary.explanation')}
      onSave={values => updateConfig.mutateAsync(values)}
    >
      {fields.map(({ id }, index) => (
        <Panel key={id} style={styles.pair}>
          <Column fill gap="sm">
            {(['word', 'meaning'] as const).map(name => (
              <FormTextField
                key={name}
                control={form.control}
                name={`synonyms.${index}.${name}`}
                label={t(`vocabulary.${name}`)}
                autoCapitalize="none"
              />
            ))}
          </Column>
          <IconButton
            icon={Trash}
            color="textMuted"
            label={t('vocabulary.remove', { number: index + 1 })}
            onPress={() => remove(index)}
          />
        </Panel>
      ))}
      <Button
        variant="secondary"
        icon={Plus}
        label={t('vocabulary.add')}
        onPress={() => append({ word: '', meaning: '' })}
      />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  pair: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
});
