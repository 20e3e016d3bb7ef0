import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUpdateAssistantConfig, vocabularySchema } from '@/assistant';
import { Button, FormTextField, IconButton, Row, spacing } from '@/design';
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
        <Row key={id} align="flex-end">
          {(['word', 'meaning'] as const).map(name => (
            <FormTextField
              key={name}
              control={form.control}
              name={`synonyms.${index}.${name}`}
              label={t(`vocabulary.${name}`)}
              isLabelHidden={index > 0}
              autoCapitalize="none"
              containerStyle={styles.field}
            />
          ))}
          <IconButton
            icon={X}
            color="textMuted"
            label={t('vocabulary.remove', { number: index + 1 })}
            onPress={() => remove(index)}
            style={styles.remove}
          />
        </Row>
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
  field: { flex: 1, minWidth: 0, alignSelf: 'flex-start' },
  // Centres the 44-point button on the 52-point field.
  remove: { marginBottom: spacing.xs },
});
