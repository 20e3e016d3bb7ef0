import { StyleSheet } from 'react-native';

import type { Call } from '@/api/generated';
import {
  Avatar,
  Badge,
  Column,
  Row,
  SCREEN_MARGIN,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '@/design';
import { formatDuration, formatListTime, useTimeZone } from '@/format';

import { getCallerName, getOutcomeBadge } from './labels';

interface CallRowProps {
  call: Call;
  onPress: () => void;
}

export function CallRow({ call, onPress }: CallRowProps) {
  const { colors } = useTheme();
  const timeZone = useTimeZone();
  const name = getCallerName(call);
  const badge = getOutcomeBadge(call);
  const time = formatListTime(call.startedAt, timeZone);
  const duration = formatDuration(call.durationSec);
  return (
    <Touchable
      aria-label={[name, badge.label, time, duration].join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Avatar name={call.contactName} channel="phone" />
      <Column gap="xs" fill style={[styles.summary, { borderColor: colors.border }]}>
        <Row>
          <Text variant="rowTitle" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text variant="caption" color="textMuted">
            {time}
          </Text>
        </Row>
        <Row justify="space-between">
          <Badge {...badge} />
          <Text variant="caption" color="textMuted">
            {duration}
          </Text>
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: SCREEN_MARGIN },
  summary: { paddingVertical: spacing.md, paddingRight: SCREEN_MARGIN, borderBottomWidth: 1 },
  name: { flex: 1 },
});
