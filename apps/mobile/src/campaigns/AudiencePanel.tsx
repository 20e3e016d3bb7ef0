import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AudienceFilter } from '@/api/campaignsApi';
import {
  Banner,
  Column,
  Divider,
  IconTile,
  InlineError,
  Panel,
  radius,
  Row,
  Skeleton,
  SkeletonGroup,
  Text,
} from '@/design';
import { formatNumber } from '@/format';
import { formatContactCount } from './labels';
import { useAudience } from './queries';

/** How many contacts would receive the campaign, and why the rest of the segment would not. */
export function AudiencePanel({ filter }: { filter: AudienceFilter }) {
  const { t } = useTranslation('campaigns');
  const { data: audience, isError, isPaused, refetch } = useAudience(filter);
  if (isPaused) {
    return <Banner tone="neutral" icon={WifiOff} message={t('audience.offline')} />;
  }
  if (isError) {
    return <InlineError message={t('audience.loadFailed')} onRetry={() => void refetch()} />;
  }
  if (!audience) {
    return (
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton height={72} borderRadius={radius.panel} />
      </SkeletonGroup>
    );
  }
  const { recipientCount, exclusions } = audience;
  return (
    <Panel aria-live="polite">
      <Row gap="md">
        <IconTile icon={Users} tone={recipientCount > 0 ? 'accent' : 'warning'} />
        <Column fill gap="none">
          <Text variant="heading">{formatContactCount(recipientCount)}</Text>
          <Text variant="caption" color="textMuted">
            {t('audience.willReceive', { count: recipientCount })}
          </Text>
        </Column>
      </Row>
      {exclusions.length > 0 && (
        <>
          <Divider />
          <Text variant="label" color="textMuted">
            {t('metrics.excluded')}
          </Text>
        </>
      )}
      {exclusions.map(({ reason, contactCount }) => (
        <Row key={reason} accessible align="flex-start" gap="md">
          <Text color="textMuted" style={styles.reason}>
            {t(`exclusions.${reason}`)}
          </Text>
          <Text weight="bold">{formatNumber(contactCount)}</Text>
        </Row>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  reason: { flex: 1 },
  skeleton: { padding: 0 },
});
