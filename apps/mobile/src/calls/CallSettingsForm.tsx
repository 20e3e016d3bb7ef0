import { zodResolver } from '@hookform/resolvers/zod';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getFieldErrorMessage } from '@/api/errors';
import type { Attachment, CallSettings } from '@/api/generated';
import { zCallSettingsUpdate } from '@/api/generated/zod.gen';
import {
  Banner,
  Button,
  FormScreen,
  FormTextField,
  InlineError,
  StackHeader,
  useDiscardPrompt,
  useToast,
} from '@/design';
import { formatPhone } from '@/format';
import { applyApiError } from '@/forms';

import { GreetingRecorder } from './GreetingRecorder';
import { useSaveCallSettings } from './queries';
import { VoiceOptions } from './VoiceOptions';

const MAX_GREETING_SECONDS = 30;

const settingsSchema = zCallSettingsUpdate
  .omit({ greetingAttachmentId: true })
  .required()
  .extend({
    recording: z
      .custom<Attachment | null>()
      .refine(recording => (recording?.durationSec ?? 0) <= MAX_GREETING_SECONDS, {
        error: () => getFieldErrorMessage('greeting_too_long', 'calls'),
      }),
  });

interface CallSettingsFormProps {
  settings: CallSettings;
  onSaved: () => void;
}

export function CallSettingsForm({ settings, onSaved }: CallSettingsFormProps) {
  const { t } = useTranslation(['calls', 'common']);
  const showToast = useToast();
  const saveSettings = useSaveCallSettings();
  const form = useForm({
    resolver: zodResolver(settingsSchema),
    defaultValues: {
      phoneNumber: settings.phoneNumber ? formatPhone(settings.phoneNumber) : '',
      transferNumber: settings.transferNumber ? formatPhone(settings.transferNumber) : '',
      voice: settings.voice,
      greeting: settings.greeting,
      recording: settings.greetingAttachment,
    },
  });
  const { control, formState } = form;
  const { field: voice } = useController({ control, name: 'voice' });
  const { field: recording, fieldState: recordingState } = useController({
    control,
    name: 'recording',
  });
  const greeting = useWatch({ control, name: 'greeting' });
  const allowLeave = useDiscardPrompt(formState.isDirty);
  const errorMessage = formState.errors.root?.message;

  const submit = form.handleSubmit(async ({ recording: attachment, ...values }) => {
    try {
      await saveSettings.mutateAsync({ ...values, greetingAttachmentId: attachment?.id ?? null });
    } catch (error) {
      applyApiError(form, error, 'calls');
      return;
    }
    showToast({ tone: 'success', message: t('settings.saved') });
    allowLeave();
    onSaved();
  });

  return (
    <FormScreen
      header={<StackHeader title={t('settings.title')} />}
      footer={
        <>
          {errorMessage ? <InlineError message={errorMessage} /> : null}
          <Button
            label={t('common:save')}
            isBusy={formState.isSubmitting}
            requiresNetwork
            onPress={() => void submit()}
          />
        </>
      }
    >
      <Banner
        tone={settings.understandsSpeech ? 'assistant' : 'neutral'}
        icon={settings.understandsSpeech ? AudioLines : Grid3x3}
        message={t(settings.understandsSpeech ? 'settings.speechMode' : 'settings.keypadMode')}
      />
      <FormTextField
        control={control}
        name="phoneNumber"
        label={t('settings.phoneNumber')}
        hint={t(settings.phoneNumber ? 'settings.phoneNumberHint' : 'settings.noPhoneNumberHint')}
        inputMode="tel"
      />
      <FormTextField
        control={control}
        name="transferNumber"
        label={t('settings.transferNumber')}
        hint={t('settings.transferNumberHint')}
        inputMode="tel"
        autoComplete="tel"
      />
      <VoiceOptions
        voices={settings.voices}
        value={voice.value}
        onChange={voice.onChange}
        greeting={greeting}
      />
      {!recording.value && (
        <FormTextField
          control={control}
          name="greeting"
          label={t('settings.greeting')}
          placeholder={t('settings.greetingPlaceholder')}
          hint={t('settings.greetingHint')}
          multiline
        />
      )}
      <GreetingRecorder
        value={recording.value}
        onChange={recording.onChange}
        error={recordingState.error?.message}
      />
    </FormScreen>
  );
}
