import CircleCheck from 'lucide-react-native/icons/circle-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Forward from 'lucide-react-native/icons/forward';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { EmailAccount } from '@/api/generated';
import { CopyableValue } from '@/channels';
import { useOpenLink } from '@/chat';
import {
  Badge,
  Banner,
  Button,
  ChannelIcon,
  Column,
  InlineError,
  Panel,
  Row,
  SectionLabel,
  spacing,
  Text,
  useConfirm,
} from '@/design';

import { ForwardingSteps } from './ForwardingSteps';
import { findProviderByHost } from './providers';
import { useDisconnectEmail } from './useEmailSetup';

interface EmailAccountStatusProps {
  account: EmailAccount;
  onEdit: () => void;
}

export function EmailAccountStatus({ account, onEdit }: EmailAccountStatusProps) {
  const { t } = useTranslation('email');
  const confirm = useConfirm();
  const disconnect = useDisconnectEmail();
  const hasError = account.status === 'error';

  async function confirmDisconnect() {
    const isConfirmed = await confirm({
      title: t('channel.disconnect.title'),
      message: t('channel.disconnect.message'),
      confirmLabel: t('channel.disconnect.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      disconnect.mutate(account.channelId);
    }
  }

  return (
    <>
      <Panel tone={hasError ? 'danger' : undefined} style={styles.panel}>
        <Row gap="md">
          <ChannelIcon kind="email" size={40} />
          <Column gap="xs" align="flex-start" fill>
            <Text weight="bold">{account.address}</Text>
            <Badge
              tone={hasError ? 'danger' : 'success'}
              label={t(hasError ? 'channel.sendingError' : 'channel.sendingReady')}
            />
          </Column>
        </Row>
        {hasError && <Text color="danger">{t('channel.accountError')}</Text>}
        <Button
          variant={hasError ? 'primary' : 'secondary'}
          size="small"
          label={t('channel.edit')}
          onPress={onEdit}
        />
      </Panel>

      <SectionLabel>{t('channel.receiving')}</SectionLabel>
      {account.confirmationUrl ? (
        <GmailConfirmation url={account.confirmationUrl} code={account.confirmationCode} />
      ) : (
        <Banner
          tone={account.isReceiving ? 'success' : 'warning'}
          icon={account.isReceiving ? CircleCheck : Forward}
          message={t(account.isReceiving ? 'channel.receivingReady' : 'channel.receivingPending')}
        />
      )}
      <Panel>
        <CopyableValue
          label={t('channel.forwardingAddress')}
          value={account.forwardingAddress}
          copyLabel={t('channel.copyAddress')}
          testID="forwarding-address"
        />
      </Panel>

      <SectionLabel>{t('channel.stepsTitle')}</SectionLabel>
      <ForwardingSteps
        providerId={findProviderByHost(account.smtpHost)}
        address={account.address}
      />

      {disconnect.isError && <InlineError message={getErrorMessage(disconnect.error)} />}
      <Button
        variant="dangerLink"
        label={t('channel.disconnect.action')}
        isBusy={disconnect.isPending}
        requiresNetwork
        onPress={() => void confirmDisconnect()}
      />
    </>
  );
}

interface GmailConfirmationProps {
  url: string;
  code: string | null;
}

function GmailConfirmation({ url, code }: GmailConfirmationProps) {
  const { t } = useTranslation('email');
  const openLink = useOpenLink();
  return (
    <Panel tone="accent" aria-live="polite" style={styles.panel}>
      <Column gap="xs">
        <Text variant="rowTitle">{t('channel.confirmation.title')}</Text>
        <Text color="textMuted">{t('channel.confirmation.message')}</Text>
      </Column>
      {code ? (
        <CopyableValue
          label={t('channel.confirmation.code')}
          value={code}
          copyLabel={t('channel.confirmation.copyCode')}
        />
      ) : null}
      <Button
        icon={ExternalLink}
        label={t('channel.confirmation.open')}
        onPress={() => openLink(url)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
});
