import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, getTint, spacing, Text, useTheme } from '@/design';
import { formatDay, useNow, useTimeZone } from '@/format';

import type { ListRow } from './listRows';
import { MessageBubble } from './MessageBubble';
import { getNoticeText } from './noticeText';
import { QueuedBubble } from './QueuedBubble';

function CenteredLine({ text }: { text: string }) {
  return (
    <Text variant="caption" color="textMuted" align="center" style={styles.line}>
      {text}
    </Text>
  );
}

function DayLine({ day }: { day: string }) {
  return <CenteredLine text={formatDay(day, useTimeZone(), useNow())} />;
}

function RowContent({ row }: { row: ListRow }) {
  const { t } = useTranslation('chat');
  switch (row.type) {
    case 'day':
      return <DayLine day={row.day} />;
    case 'unread':
      return (
        <View style={styles.unread}>
          <Badge tone="accent" label={t('list.unread', { count: row.count })} />
        </View>
      );
    case 'queued':
      return <QueuedBubble key={row.key} item={row.item} />;
    case 'message': {
      const { notice } = row.message.details;
      return notice ? (
        <CenteredLine text={getNoticeText(notice)} />
      ) : (
        <MessageBubble message={row.message} />
      );
    }
  }
}

interface MessageRowProps {
  row: ListRow;
  isHighlighted: boolean;
}

export const MessageRow = memo(function MessageRow({ row, isHighlighted }: MessageRowProps) {
  const { colors } = useTheme();
  return (
    <View
      testID={isHighlighted ? 'highlighted-message' : undefined}
      style={[styles.row, isHighlighted && { backgroundColor: getTint(colors.accent) }]}
    >
      <RowContent row={row} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  line: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  unread: { alignItems: 'center', paddingVertical: spacing.xs },
});
