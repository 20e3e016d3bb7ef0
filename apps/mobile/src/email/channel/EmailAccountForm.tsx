import { zodResolver } from '@hookform/resolvers/zod';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { EmailAccount } from '@/api/generated/types.gen';
import { useOpenLink } from '@/chat';
import {
  Button,
  Chip,
  ChipRow,
  Column,
  Field,
  FormScreen,
  FormTextField,
  InlineError,
  StackHeader,
  Text,
  useDiscardPrompt,
} from '@/design';
import { applyApiError } from '@/forms';
import { useSession } from '@/state';

import {
  createAccountFormSchema,
  getInitialValues,
  getServerValues,
  toAccountInput,
} from './accountForm';
import { findProviderByAddress, getPreset, PROVIDER_IDS, type ProviderId } from './providers';
import { useSaveEmailAccount } from './useEmailSetup';

const LITERAL_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;

interface EmailAccountFormProps {
  account: EmailAccount | null;
  onSaved: () => void;
}

export function EmailAccountForm({ account, onSaved }: EmailAccountFormProps) {
  const { t } = useTranslation('email');
  const { workspace } = useSession();
  const openLink = useOpenLink();
  const saveAccount = useSaveEmailAccount();
  const hasSavedPassword = account?.status === 'connected';
  const form = useForm({
    resolver: zodResolver(createAccountFormSchema(hasSavedPassword)),
    defaultValues: getInitialValues(account, workspace.name),
  });
  const { control, formState } = form;
  const providerId = useWatch({ control, name: 'providerId' });
  const preset = getPreset(providerId);
  const appPasswordUrl = preset?.appPasswordUrl;
  useDiscardPrompt(formState.isDirty);

  function selectProvider(id: ProviderId) {
    if (id !== providerId) {
      form.reset({ ...form.getValues(), ...getServerValues(id) }, { keepDefaultValues: true });
    }
  }

  function suggestProvider(address: string) {
    const suggestedId = findProviderByAddress(address);
    if (suggestedId && providerId !== 'other') {
      selectProvider(suggestedId);
    }
  }

  const submit = form.handleSubmit(async values => {
    try {
      await saveAccount.mutateAsync(toAccountInput(values));
      onSaved();
    } catch (error) {
      applyApiError(form, error, 'email');
    }
  });

  // A preset hides the server's fields, so their errors are shown beside the button.
  const { root, smtpHost } = formState.errors;
  const errorMessage = root?.message ?? (preset && smtpHost?.message);

  return (
    <FormScreen
      header={<StackHeader title={t('channel.title')} />}
      footer={
        <>
          {errorMessage ? <InlineError message={errorMessage} /> : null}
          <Button
            label={t('channel.connect')}
            isBusy={formState.isSubmitting}
            requiresNetwork
            onPress={() => void submit()}
          />
        </>
      }
    >
      <Text color="textMuted">{t('channel.intro')}</Text>
      <FormTextField
        {...LITERAL_INPUT}
        control={control}
        name="address"
        label={t('channel.address')}
        placeholder={t('channel.addressPlaceholder')}
        inputMode="email"
        autoComplete="email"
        onEndEditing={() => suggestProvider(form.getValues('address'))}
      />
      <FormTextField control={control} name="senderName" label={t('channel.senderName')} />
      <Field label={t('channel.provider')} hint={t(`channel.passwordHelp.${providerId}`)}>
        <ChipRow wrap>
          {PROVIDER_IDS.map(id => (
            <Chip
              key={id}
              label={getPreset(id)?.name ?? t('channel.otherProvider')}
              isSelected={id === providerId}
              onPress={() => selectProvider(id)}
            />
          ))}
        </ChipRow>
      </Field>
      {!preset && (
        <>
          <FormTextField
            {...LITERAL_INPUT}
            control={control}
            name="smtpHost"
            label={t('channel.smtpHost')}
            placeholder={t('channel.smtpHostPlaceholder')}
            inputMode="url"
          />
          <FormTextField
            control={control}
            name="smtpPort"
            label={t('channel.smtpPort')}
            hint={t('channel.smtpPortHint')}
            inputMode="numeric"
          />
          <FormTextField
            {...LITERAL_INPUT}
            control={control}
            name="smtpUsername"
            label={t('channel.smtpUsername')}
            hint={t('channel.smtpUsernameHint')}
          />
        </>
      )}
      <Column gap="xs">
        <FormTextField
          {...LITERAL_INPUT}
          control={control}
          name="smtpPassword"
          label={t(appPasswordUrl ? 'channel.appPassword' : 'channel.password')}
          hint={hasSavedPassword ? t('channel.keepPassword') : undefined}
          secureTextEntry
          autoComplete="off"
          returnKeyType="go"
          onSubmitEditing={() => void submit()}
        />
        {appPasswordUrl && (
          <Button
            variant="link"
            icon={ExternalLink}
            label={t('channel.createAppPassword')}
            onPress={() => openLink(appPasswordUrl)}
            style={styles.link}
          />
        )}
      </Column>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start' },
});
