import { zodResolver } from '@hookform/resolvers/zod';
import Lock from 'lucide-react-native/icons/lock';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { channelsApi } from '@/api/channelsApi';
import {
  createEmptyTokenValues,
  createTokenSchema,
  TOKEN_FIELDS,
  useReloadChannels,
  WebhookPanel,
} from '@/channels';
import { getChannelName } from '@/conversations';
import {
  Banner,
  Button,
  FormScreen,
  FormTextField,
  StackHeader,
  Text,
  useDiscardPrompt,
  useToast,
} from '@/design';
import { applyApiError, FormError } from '@/forms';
import type { ScreenProps } from '@/navigation';

export function ChannelTokenScreen({ navigation, route }: ScreenProps<'ChannelToken'>) {
  const { kind } = route.params;
  const { t } = useTranslation('channels');
  const showToast = useToast();
  const reloadChannels = useReloadChannels();
  const form = useForm({
    resolver: zodResolver(createTokenSchema(kind)),
    defaultValues: createEmptyTokenValues(kind),
  });
  const allowLeave = useDiscardPrompt(form.formState.isDirty);
  const names = { channel: getChannelName(kind) };

  const submitForm = form.handleSubmit(async values => {
    try {
      await channelsApi.connectWithToken(kind, values);
    } catch (error) {
      applyApiError(form, error, 'channels');
      return;
    }
    await reloadChannels();
    showToast({ message: t('connected', names), tone: 'success' });
    allowLeave();
    navigation.goBack();
  });

  return (
    <FormScreen
      header={<StackHeader title={t('connect', names)} />}
      footer={
        <Button
          label={t('token.submit')}
          isBusy={form.formState.isSubmitting}
          requiresNetwork
          onPress={submitForm}
        />
      }
    >
      <Text variant="message" color="textMuted">
        {t(kind === 'telegram' ? 'token.telegramIntro' : 'token.metaIntro')}
      </Text>
      <FormError control={form.control} onRetry={submitForm} />
      {TOKEN_FIELDS[kind].map(name => {
        const isIdentifier = name === 'phoneNumberId' || name === 'businessAccountId';
        return (
          <FormTextField
            key={name}
            control={form.control}
            name={name}
            label={t(`token.fields.${name}.label`)}
            hint={t(`token.fields.${name}.hint`)}
            inputMode={isIdentifier ? 'numeric' : 'text'}
            secureTextEntry={!isIdentifier}
            autoComplete="off"
          />
        );
      })}
      <Banner tone="neutral" icon={Lock} message={t('token.privacy')} />
      {kind !== 'telegram' && <WebhookPanel />}
    </FormScreen>
  );
}
