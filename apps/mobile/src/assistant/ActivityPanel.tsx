import { useTranslation } from 'react-i18next';
import type { AssistantSummary } from '@/api/generated';
import { Column, Panel, Row, Text } from '@/design';
import { formatNumber } from '@/format';

const COUNTERS = ['replies', 'handoffs', 'bookings'] as const;

export function ActivityPanel({ activity }: { activity: AssistantSummary['lastWeek'] }) {
  const { t } = useTranslation('assistant');
  return (
    <Panel>
      <Column gap="xs">
        <Text variant="label" color="textMuted" role="heading">
          {t('activity.title')}
        </Text>
        <Row align="flex-start">
          {COUNTERS.map(counter => (
            <Column key={counter} fill gap="none" accessible>
              <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
                {formatNumber(activity[counter])}
              </Text>
              <Text variant="caption" color="textMuted">
                {t(`activity.${counter}`, { count: activity[counter] })}
              </Text>
            </Column>
          ))}
        </Row>
      </Column>
    </Panel>
  );
}
