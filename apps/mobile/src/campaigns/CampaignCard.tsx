import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Campaign } from '@/api/generated';
import { getChannelName } from '@/conversations';
import {
  Badge,
  ChannelIcon,
  Column,
  Panel,
  ProgressBar,
  Row,
  spacing,
  Text,
  Touchable,
} from '@/design';
import { formatNumber, useTimeZone } from '@/format';
import { describeCampaign, getRecipientCount, STATUS_TONES } from './labels';

interface CampaignHeadingProps {
  campaign: Campaign;
  isLarge?: boolean;
}

export function CampaignHeading({ campaign, isLarge = false }: CampaignHeadingProps) {
  const { t } = useTranslation('campaigns');
  const timeZone = useTimeZone();
  return (
    <Column gap="xs">
      <Row justify="space-between" align="flex-start">
        <Text
          variant={isLarge ? 'heading' : 'rowTitle'}
          numberOfLines={isLarge ? undefined : 2}
          style={styles.text}
        >
          {campaign.name}
        </Text>
        <Badge label={t(`statuses.${campaign.status}`)} tone={STATUS_TONES[campaign.status]} />
      </Row>
      <Row>
        <ChannelIcon
          kind={campaign.channelKind}
          size={16}
          label={getChannelName(campaign.channelKind)}
        />
        <Text variant="caption" color="textMuted" numberOfLines={2} style={styles.text}>
          {describeCampaign(campaign, timeZone)}
        </Text>
      </Row>
    </Column>
  );
}

interface CampaignCardProps {
  campaign: Campaign;
  onPress: () => void;
}

export function CampaignCard({ campaign, onPress }: CampaignCardProps) {
  const { t } = useTranslation('campaigns');
  const { counts, status } = campaign;
  const recipientCount = getRecipientCount(campaign);
  const isUnfinished = status === 'sending' || status === 'paused';
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <Panel style={styles.panel}>
        <CampaignHeading campaign={campaign} />
        {isUnfinished && recipientCount > 0 && (
          <ProgressBar
            height={6}
            label={t('metrics.sent')}
            progress={1 - counts.pending / recipientCount}
            tone={STATUS_TONES[status]}
          />
        )}
        {campaign.startedAt && (
          <Row>
            {(['sent', 'replied', 'failed'] as const).map(metric => (
              <Column key={metric} gap="none" style={styles.metric}>
                <Text variant="rowTitle" weight="extraBold">
                  {formatNumber(counts[metric])}
                </Text>
                <Text variant="caption" color="textMuted" numberOfLines={1}>
                  {t(`metrics.${metric}`)}
                </Text>
              </Column>
            ))}
          </Row>
        )}
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  panel: { gap: spacing.md },
  text: { flex: 1 },
  metric: { flexGrow: 1, flexShrink: 1 },
});
