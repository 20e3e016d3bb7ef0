import Plug from 'lucide-react-native/icons/plug';
import { useTranslation } from 'react-i18next';
import type { Channel } from '@/api/generated';
import { CampaignEditor } from '@/campaigns/editor/CampaignEditor';
import { useCampaign } from '@/campaigns/queries';
import { EmptyState, PanelSkeleton, QueryView, Screen, StackHeader } from '@/design';
import type { ScreenProps } from '@/navigation';
import { useChannels } from '@/state';

/** From the channel that reaches the most contacts to those limited to open windows. */
const CHANNEL_ORDER: Channel['kind'][] = ['whatsapp', 'email', 'telegram', 'instagram', 'facebook'];

export function CampaignEditorScreen({ route, navigation }: ScreenProps<'CampaignEditor'>) {
  const { t } = useTranslation('campaigns');
  const campaignId = route.params?.campaignId;
  const campaignQuery = useCampaign(campaignId);
  const channelsQuery = useChannels();
  const campaign = campaignQuery.data;
  const isCampaignMissing = campaignId !== undefined && !campaign;
  const [firstChannel, ...otherChannels] = CHANNEL_ORDER.flatMap(
    kind => channelsQuery.data?.find(channel => channel.kind === kind) ?? [],
  ).filter(
    ({ id, status }) => status === 'connected' || status === 'error' || id === campaign?.channelId,
  );

  if (firstChannel && !isCampaignMissing) {
    return <CampaignEditor campaign={campaign} channels={[firstChannel, ...otherChannels]} />;
  }
  return (
    <Screen
      header={<StackHeader title={t(campaignId ? 'editor.editTitle' : 'editor.createTitle')} />}
    >
      <QueryView<unknown>
        query={isCampaignMissing ? campaignQuery : channelsQuery}
        skeleton={<PanelSkeleton heights={[72, 72, 140, 160]} />}
      >
        {() => (
          <EmptyState
            icon={Plug}
            satellites={CHANNEL_ORDER}
            title={t('editor.noChannelTitle')}
            message={t('editor.noChannelMessage')}
            action={{
              label: t('editor.connectChannel'),
              onPress: () => navigation.navigate('Channels'),
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
