import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Channel } from '@/api/generated';
import { Banner, Field, FormTextField, InlineError, SelectField } from '@/design';
import { useAppNavigation } from '@/navigation';
import { formatTemplateName, getVariableLabel, useTemplates } from '@/templates';
import { MessagePreview } from '../MessagePreview';
import { usesName } from '../placeholders';
import { fillTemplate, getInitialTemplateValues, type CampaignForm } from './campaignForm';
import { FileField } from './FileField';
import { PlaceholderField } from './PlaceholderField';

const PICK_KINDS = { image: 'image', video: 'media', document: 'any' } as const;

interface ContentFieldsProps {
  form: CampaignForm;
  channel: Channel;
}

export function FreeTextFields({ form, channel }: ContentFieldsProps) {
  const { t } = useTranslation('campaigns');
  const { control } = form;
  const [text, subject, attachment] = useWatch({
    control,
    name: ['template', 'subject', 'attachment'],
  });
  const isEmail = channel.kind === 'email';
  return (
    <>
      {isEmail && <PlaceholderField control={control} name="subject" label={t('editor.subject')} />}
      <PlaceholderField
        multiline
        control={control}
        name="template"
        label={t('editor.message')}
        placeholder={t('editor.messagePlaceholder')}
        offersOptOutLine={!isEmail}
      />
      <FileField form={form} channel={channel} label={t('editor.optionalFile')} />
      <Field label={t('editor.preview')}>
        <MessagePreview
          text={text}
          subject={isEmail ? subject : undefined}
          attachment={attachment}
        />
      </Field>
    </>
  );
}

export function ApprovedTemplateFields({ form, channel }: ContentFieldsProps) {
  const { t } = useTranslation('campaigns');
  const navigation = useAppNavigation();
  const { control, setValue, formState } = form;
  const templatesQuery = useTemplates();
  const [templateId, values, attachment] = useWatch({
    control,
    name: ['templateId', 'templateValues', 'attachment'],
  });
  const templates = templatesQuery.data ?? [];
  const template = templates.find(({ id }) => id === templateId);
  // Meta does not allow promotions in utility templates.
  const offeredTemplates = templates.filter(
    item => item === template || (item.canSend && item.category === 'marketing'),
  );
  const headerKind = template?.headerMediaKind;

  function selectTemplate(selectedId: string) {
    const selected = templates.find(({ id }) => id === selectedId);
    if (selected && selected !== template) {
      setValue('templateId', selected.id, { shouldDirty: true });
      setValue('templateValues', getInitialTemplateValues(selected), { shouldDirty: true });
      form.clearErrors(['templateId', 'templateValues', 'attachmentId']);
    }
  }

  return (
    <>
      {templatesQuery.isError && <InlineError onRetry={() => void templatesQuery.refetch()} />}
      {offeredTemplates.length > 0 && (
        <SelectField
          label={t('editor.template')}
          placeholder={t('editor.chooseTemplate')}
          options={offeredTemplates.map(({ id, name, body }) => ({
            value: id,
            label: formatTemplateName(name),
            description: body,
          }))}
          value={templateId ?? undefined}
          error={formState.errors.templateId?.message}
          onChange={selectTemplate}
        />
      )}
      {!template && (
        <Banner
          tone={formState.errors.templateId ? 'danger' : 'accent'}
          message={t(offeredTemplates.length > 0 ? 'editor.templateHint' : 'editor.noTemplates')}
          action={{
            label: t('editor.createTemplate'),
            onPress: () => navigation.navigate('TemplateForm'),
          }}
        />
      )}
      {template?.variables.map(variable => (
        <PlaceholderField
          key={`${templateId}:${variable}`}
          control={control}
          name={`templateValues.${variable}`}
          label={t('editor.variable', { name: getVariableLabel(variable) })}
        />
      ))}
      {Object.values(values).some(usesName) && (
        <FormTextField
          control={control}
          name="fallbackName"
          label={t('editor.fallback')}
          placeholder={t('editor.fallbackPlaceholder')}
          hint={t('editor.fallbackHint')}
          autoCapitalize="none"
        />
      )}
      {(headerKind ?? attachment) && (
        <FileField
          form={form}
          channel={channel}
          label={t(`editor.headerFiles.${headerKind ?? 'document'}`)}
          pickKind={PICK_KINDS[headerKind ?? 'document']}
        />
      )}
      {template && (
        <Field label={t('editor.preview')} hint={headerKind ? undefined : t('editor.noHeaderHint')}>
          <MessagePreview
            text={fillTemplate(template, values, getVariableLabel)}
            attachment={attachment}
          />
        </Field>
      )}
    </>
  );
}
