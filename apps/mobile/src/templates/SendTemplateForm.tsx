import { zodResolver } from '@hookform/resolvers/zod';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ApiError, getFieldErrorMessage } from '@/api/errors';
import type { Conversation, Template } from '@/api/generated';
import { Button, FormTextField } from '@/design';
import { applyApiError, FormError } from '@/forms';
import type { LocalFile } from '@/native';
import { createClientId } from '@/outbox';
import { HeaderFileField } from './HeaderFileField';
import { getVariableLabel } from './labels';
import { useSendTemplate } from './queries';
import { TemplatePreview } from './TemplatePreview';
import type { TemplateValues } from './TemplateText';

interface SendTemplateFormProps {
  template: Template;
  conversation: Conversation;
  knownValues: TemplateValues;
  onSent: () => void;
}

function createSchema(needsFile: boolean) {
  return z.object({
    values: z.record(z.string(), z.string().trim().min(1)),
    headerFile: z.custom<LocalFile | null>(file => !needsFile || file !== null),
  });
}

export function SendTemplateForm({
  template,
  conversation,
  knownValues,
  onSent,
}: SendTemplateFormProps) {
  const { t } = useTranslation('templates');
  const sendTemplate = useSendTemplate(template, conversation);
  // One ID for every attempt, so that a retry after a lost response sends nothing twice.
  const [clientId] = useState(createClientId);
  const missingFileKind = template.headerAttachmentId ? null : template.headerMediaKind;
  const form = useForm({
    resolver: zodResolver(createSchema(missingFileKind !== null)),
    defaultValues: {
      values: Object.fromEntries(template.variables.map(name => [name, knownValues[name] ?? ''])),
      headerFile: null,
    },
  });
  const values = useWatch({ control: form.control, name: 'values' });

  function showError(error: unknown) {
    const { templateId, attachmentId } = error instanceof ApiError ? error.fieldErrors : {};
    const code = templateId ?? attachmentId;
    if (code) {
      form.setError('root', { message: getFieldErrorMessage(code, 'templates') });
    } else {
      applyApiError(form, error, 'templates');
    }
  }

  const submitForm = form.handleSubmit(fields =>
    sendTemplate.mutateAsync({ ...fields, clientId }).then(onSent, showError),
  );

  return (
    <>
      <TemplatePreview template={template} values={values} />
      {template.variables.map(name => (
        <FormTextField
          key={name}
          control={form.control}
          name={`values.${name}`}
          label={getVariableLabel(name)}
          placeholder={template.examples[name]}
        />
      ))}
      {missingFileKind && (
        <HeaderFileField
          control={form.control}
          name="headerFile"
          label={t(`headers.${missingFileKind}`)}
        />
      )}
      <FormError control={form.control} />
      <Button
        label={t('picker.send')}
        icon={SendHorizontal}
        isBusy={form.formState.isSubmitting}
        requiresNetwork
        onPress={submitForm}
      />
    </>
  );
}
