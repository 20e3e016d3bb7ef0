import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AuthorizationPage,
  ChannelFacts,
  ChannelSummary,
  ConnectedActions,
  ConnectionSteps,
  isChatChannel,
  needsSystemBrowser,
  useAuthorization,
  useChannelSetup,
  useReloadChannels,
  WaitingPanel,
  type ChatChannel,
} from '@/channels';
import { getChannelName } from '@/conversations';
import {
  Banner,
  Button,
  InlineError,
  Panel,
  PanelSkeleton,
  QueryView,
  Screen,
  ScrollContent,
  StackHeader,
  SwitchField,
} from '@/design';
import { useAppNavigation, type ScreenProps } from '@/navigation';
import { useChannels } from '@/state';

export function ChannelDetailScreen({ route }: ScreenProps<'ChannelDetail'>) {
  const { t } = useTranslation(['channels', 'common']);
  const channels = useChannels();
  const setup = useChannelSetup();
  const channel = channels.data
    ?.filter(isChatChannel)
    .find(({ kind }) => kind === route.params.kind);

  if (channel && setup.data) {
    const hasAuthorization = setup.data.authorizationKinds.includes(channel.kind);
    return <ChannelDetail key={channel.id} channel={channel} hasAuthorization={hasAuthorization} />;
  }
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <QueryView<unknown> query={setup.data ? channels : setup} skeleton={<PanelSkeleton />}>
        {() => (
          <ScrollContent>
            <InlineError message={t('common:errors.not_found')} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

interface ChannelDetailProps {
  channel: ChatChannel;
  /** False if the channel connects only with a pasted token. */
  hasAuthorization: boolean;
}

function ChannelDetail({ channel, hasAuthorization }: ChannelDetailProps) {
  const { t } = useTranslation('channels');
  const navigation = useAppNavigation();
  const reloadChannels = useReloadChannels();
  const authorization = useAuthorization(channel);
  const [keepsBusinessApp, setKeepsBusinessApp] = useState(true);
  const { kind, status } = channel;
  const names = { channel: getChannelName(kind) };

  const openTokenForm = () => navigation.navigate('ChannelToken', { kind });
  const startConnection = () =>
    hasAuthorization ? authorization.start({ keepsBusinessApp }) : openTokenForm();

  if (authorization.url && !needsSystemBrowser(kind)) {
    return (
      <AuthorizationPage
        channelName={names.channel}
        url={authorization.url}
        authorization={authorization}
      />
    );
  }

  const isWaiting = authorization.url !== undefined || status === 'connecting';
  const canConnect = !isWaiting && status !== 'connected';
  const hasAccount = status === 'connected' || status === 'error';
  const error = status === 'connected' ? authorization.error : channel.lastError;
  return (
    <Screen
      header={<StackHeader title={names.channel} />}
      footer={
        canConnect && (
          <Button
            label={t(hasAccount ? 'reconnect' : 'connect', names)}
            isBusy={authorization.isStarting}
            requiresNetwork
            onPress={startConnection}
          />
        )
      }
    >
      <ScrollContent onRefresh={reloadChannels}>
        <ChannelSummary channel={channel} />
        {error && !isWaiting && (
          <Banner
            tone={status === 'error' ? 'danger' : 'warning'}
            message={t(`channelErrors.${error}`, names)}
          />
        )}
        {isWaiting && (
          <WaitingPanel
            channelName={names.channel}
            authorization={authorization}
            onRestart={startConnection}
          />
        )}
        {canConnect && hasAuthorization && kind === 'whatsapp' && (
          <Panel>
            <SwitchField
              label={t('keepsBusinessApp')}
              hint={t('keepsBusinessAppHint')}
              value={keepsBusinessApp}
              onChange={setKeepsBusinessApp}
            />
          </Panel>
        )}
        {hasAccount && <ConnectedActions channel={channel} onChangeAccount={startConnection} />}
        {!hasAccount && (hasAuthorization || kind === 'telegram') && (
          <ConnectionSteps kind={kind} onOpenUrl={authorization.openInBrowser} />
        )}
        <ChannelFacts kind={kind} />
        {hasAuthorization && !isWaiting && (
          <Button variant="link" label={t('useToken')} onPress={openTokenForm} />
        )}
      </ScrollContent>
    </Screen>
  );
}
