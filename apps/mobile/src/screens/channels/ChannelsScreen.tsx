import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { useTranslation } from 'react-i18next';
import { ChannelRow, isMessagingChannel } from '@/channels';
import { useOpenChannel } from '@/conversations';
import {
  ListPanel,
  ListRow,
  PanelSkeleton,
  QueryView,
  Screen,
  ScrollContent,
  SectionLabel,
  StackHeader,
  Text,
} from '@/design';
import type { ScreenProps } from '@/navigation';
import { useChannels } from '@/state';

export function ChannelsScreen({ navigation }: ScreenProps<'Channels'>) {
  const { t } = useTranslation(['channels', 'templates']);
  const query = useChannels();
  const openChannel = useOpenChannel();

  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <QueryView query={query} skeleton={<PanelSkeleton heights={[40, 76, 76, 76, 76, 76]} />}>
        {channels => (
          <ScrollContent onRefresh={query.refetch}>
            <Text variant="message" color="textMuted">
              {t('intro')}
            </Text>
            {channels.filter(isMessagingChannel).map(channel => (
              <ChannelRow
                key={channel.id}
                channel={channel}
                onPress={() => openChannel(channel.kind)}
              />
            ))}
            {channels.some(({ kind, status }) => kind === 'whatsapp' && status === 'connected') && (
              <>
                <SectionLabel>{t('tools')}</SectionLabel>
                <ListPanel>
                  <ListRow
                    icon={LayoutTemplate}
                    title={t('templates:title')}
                    subtitle={t('templates:subtitle')}
                    onPress={() => navigation.navigate('Templates')}
                  />
                </ListPanel>
              </>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
