import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import { useTranslation } from 'react-i18next';

import type { Call } from '@/api/generated';
import { Avatar, Badge, Banner, Column, Panel, Row, Text } from '@/design';
import { formatDateTime, formatDuration, formatPhone, useTimeZone } from '@/format';

import { getCallerName, getOutcomeBadge } from './labels';

export function CallSummary({ call }: { call: Call }) {
  const { t } = useTranslation('calls');
  const timeZone = useTimeZone();
  const awaitsCallBack = call.needsPerson && call.outcome === 'missed' && !call.isInProgress;
  return (
    <>
      <Panel>
        <Row gap="md">
          <Avatar name={call.contactName} channel="phone" size={56} />
          <Column gap="none" fill>
            <Text variant="heading" role="heading">
              {getCallerName(call)}
            </Text>
            {call.contactName && call.fromNumber ? (
              <Text color="textMuted">{formatPhone(call.fromNumber)}</Text>
            ) : null}
          </Column>
        </Row>
        <Row wrap>
          <Badge {...getOutcomeBadge(call)} />
          <Text variant="caption" color="textMuted">
            {`${formatDateTime(call.startedAt, timeZone)} · ${formatDuration(call.durationSec)}`}
          </Text>
        </Row>
      </Panel>
      {awaitsCallBack && (
        <Banner tone="warning" icon={PhoneMissed} message={t('detail.needsPerson')} />
      )}
    </>
  );
}
