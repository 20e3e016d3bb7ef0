import { useMutation } from '@tanstack/react-query';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Repeat from 'lucide-react-native/icons/repeat';
import Share2 from 'lucide-react-native/icons/share-2';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import { channelsApi } from '@/api/channelsApi';
import { getChannelName } from '@/conversations';
import { ListPanel, ListRow, useConfirm, useToast } from '@/design';
import { useErrorToast } from '@/forms';
import { useNative } from '@/native';
import { useAppNavigation } from '@/navigation';
import type { ChatChannel } from './kinds';
import { useReloadChannels } from './queries';

interface ConnectedActionsProps {
  channel: ChatChannel;
  onChangeAccount: () => void;
}

/** What an owner can do with a channel that has an account. */
export function ConnectedActions({ channel, onChangeAccount }: ConnectedActionsProps) {
  const { t } = useTranslation(['channels', 'templates']);
  const navigation = useAppNavigation();
  const { share } = useNative();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const reloadChannels = useReloadChannels();
  const names = { channel: getChannelName(channel.kind) };
  const isConnected = channel.status === 'connected';
  const botLink = `t.me/${channel.displayName?.replace('@', '')}`;

  const disconnect = useMutation({
    mutationFn: () => channelsApi.disconnect(channel.id),
    onSuccess: () => {
      showToast({ message: t('disconnect.done', names) });
      return reloadChannels();
    },
    onError: showError,
  });

  async function confirmDisconnection() {
    const isConfirmed = await confirm({
      title: t('disconnect.title', names),
      message: t('disconnect.message'),
      confirmLabel: t('disconnect.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      disconnect.mutate();
    }
  }

  return (
    <ListPanel>
      {isConnected && channel.kind === 'whatsapp' && (
        <ListRow
          icon={LayoutTemplate}
          title={t('templates:title')}
          subtitle={t('templates:subtitle')}
          onPress={() => navigation.navigate('Templates')}
        />
      )}
      {isConnected && channel.kind === 'telegram' && (
        <ListRow
          icon={Share2}
          title={t('shareBot')}
          subtitle={botLink}
          onPress={() => void share.shareText(`https://${botLink}`)}
        />
      )}
      {isConnected && (
        <ListRow
          icon={Repeat}
          title={t('changeAccount')}
          subtitle={t('changeAccountHint')}
          onPress={onChangeAccount}
        />
      )}
      <ListRow
        icon={Unplug}
        tone="danger"
        title={t('disconnect.action')}
        hasChevron={false}
        onPress={() => void confirmDisconnection()}
      />
    </ListPanel>
  );
}
