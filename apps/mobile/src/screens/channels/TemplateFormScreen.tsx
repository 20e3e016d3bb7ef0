import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getMediaKind } from '@/attachments';
import {
  Button,
  Column,
  Field,
  FormScreen,
  FormTextField,
  SectionLabel,
  SegmentedControl,
  StackHeader,
  useDiscardPrompt,
  useToast,
} from '@/design';
import { applyApiError, FormError } from '@/forms';
import type { LocalFile } from '@/native';
import type { ScreenProps } from '@/navigation';
import { useSession } from '@/state';
import {
  BodyField,
  getVariableLabel,
  HeaderFileField,
  listVariables,
  templateFormSchema,
  TemplatePreview,
  useCreateTemplate,
} from '@/templates';

const CATEGORIES = ['utility', 'marketing'] as const;

function getHeaderMediaKind(file: LocalFile) {
  const kind = getMediaKind(file.mimeType);
  return kind === 'image' || kind === 'video' ? kind : 'document';
}

export function TemplateFormScreen({ navigation }: ScreenProps<'TemplateForm'>) {
  const { t } = useTranslation('templates');
  const { workspace } = useSession();
  const showToast = useToast();
  const createTemplate = useCreateTemplate();
  const form = useForm({
    resolver: zodResolver(templateFormSchema),
    defaultValues: {
      name: '',
      category: 'utility',
      body: '',
      footer: '',
      examples: { name: t('form.exampleName'), business: workspace.name },
      headerFile: null,
    },
  });
  const { control } = form;
  const [category, body, footer, examples, headerFile] = useWatch({
    control,
    name: ['category', 'body', 'footer', 'examples', 'headerFile'],
  });
  const allowLeave = useDiscardPrompt(form.formState.isDirty);

  const submitForm = form.handleSubmit(async values => {
    try {
      await createTemplate.mutateAsync(values);
    } catch (error) {
      applyApiError(form, error, 'templates');
      return;
    }
    showToast({ message: t('form.created'), tone: 'success' });
    allowLeave();
    navigation.goBack();
  });

  return (
    <FormScreen
      header={<StackHeader title={t('form.title')} />}
      footer={
        <>
          <FormError control={control} />
          <Button
            label={t('form.submit')}
            isBusy={form.formState.isSubmitting}
            requiresNetwork
            onPress={submitForm}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        hint={t('form.nameHint')}
      />
      <Field label={t('form.category')} hint={t(`categoryHints.${category}`)}>
        <SegmentedControl
          options={CATEGORIES.map(value => ({ value, label: t(`categories.${value}`) }))}
          value={category}
          onChange={value => form.setValue('category', value, { shouldDirty: true })}
        />
      </Field>
      <BodyField control={control} />
      {body ? (
        <Column gap="sm">
          <SectionLabel>{t('form.preview')}</SectionLabel>
          <TemplatePreview
            template={{
              body,
              footer,
              headerMediaKind: headerFile && getHeaderMediaKind(headerFile),
            }}
            values={examples}
          />
        </Column>
      ) : null}
      {listVariables(body).map((variable, index) => (
        <FormTextField
          key={variable}
          control={control}
          name={`examples.${variable}`}
          label={t('form.example', { variable: getVariableLabel(variable).toLowerCase() })}
          hint={index === 0 ? t('form.examplesHint') : undefined}
        />
      ))}
      <HeaderFileField control={control} name="headerFile" label={t('file.optional')} />
      <FormTextField
        control={control}
        name="footer"
        label={t('form.footer')}
        placeholder={t('form.footerPlaceholder')}
      />
    </FormScreen>
  );
}
