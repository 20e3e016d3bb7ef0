import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CampaignMetric } from '@/api/campaignsApi';
import type { Campaign } from '@/api/generated';
import { getChannelName } from '@/conversations';
import {
  Column,
  MIN_TOUCH_SIZE,
  Panel,
  ProgressBar,
  Row,
  spacing,
  Text,
  Touchable,
  type Tone,
} from '@/design';
import { formatNumber, formatPercent } from '@/format';
import { useChannel } from '@/state';
import { formatContactCount, getRecipientCount } from '../labels';

interface ResultsPanelProps {
  campaign: Campaign;
  onOpenMetric: (metric: CampaignMetric) => void;
}

export function ResultsPanel({ campaign, onOpenMetric }: ResultsPanelProps) {
  const { t } = useTranslation('campaigns');
  const reportsDelivery = useChannel(campaign.channelId)?.rules?.reportsDelivery ?? true;
  const recipientCount = getRecipientCount(campaign);

  function renderMetric(metric: CampaignMetric, tone: Tone) {
    const label = t(`metrics.${metric}`);
    const count = campaign.counts[metric];
    const fraction = recipientCount > 0 ? count / recipientCount : 0;
    return (
      <Touchable
        aria-label={`${label}: ${count}`}
        onPress={() => onOpenMetric(metric)}
        style={styles.metric}
      >
        <Row>
          <Text variant="message" style={styles.label}>
            {label}
          </Text>
          <Text variant="message" weight="bold">
            {formatNumber(count)}
          </Text>
          <Text variant="caption" color="textMuted" align="right" style={styles.percent}>
            {formatPercent(fraction * 100)}
          </Text>
        </Row>
        <ProgressBar progress={fraction} label={label} tone={tone} />
      </Touchable>
    );
  }

  return (
    <Panel style={styles.panel}>
      <Text variant="label" color="textMuted">
        {t('detail.results')}
      </Text>
      <Row wrap align="baseline">
        <Text variant="amount">{formatNumber(campaign.counts.sent)}</Text>
        <Text variant="rowTitle" color="textMuted">
          {t('detail.ofContacts', { contacts: formatContactCount(recipientCount) })}
        </Text>
      </Row>
      {renderMetric('sent', 'accent')}
      {reportsDelivery ? (
        renderMetric('delivered', 'success')
      ) : (
        <Column gap="none" justify="center" style={styles.unreported}>
          <Text variant="message">{t('metrics.delivered')}</Text>
          <Text variant="caption" color="textMuted">
            {t('detail.deliveryNotReported', { channel: getChannelName(campaign.channelKind) })}
          </Text>
        </Column>
      )}
      {renderMetric('replied', 'assistant')}
      {renderMetric('failed', 'danger')}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs },
  metric: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: spacing.xs },
  unreported: { minHeight: MIN_TOUCH_SIZE },
  label: { flex: 1 },
  percent: { minWidth: 44 },
});
