import Clock from 'lucide-react-native/icons/clock';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Conversation } from '@/api/generated';
import { getChannelName, WINDOW_WARNING_MINUTES } from '@/conversations';
import { Button, Column, Icon, IconTile, Row, spacing, Text } from '@/design';
import { formatCoarseMinutes } from '@/format';

const MINUTES_PER_DAY = 24 * 60;

export function WindowCountdown({ minutesLeft }: { minutesLeft: number }) {
  const { t } = useTranslation('chat');
  const color = minutesLeft <= WINDOW_WARNING_MINUTES ? 'warning' : 'textMuted';
  const dayCount = Math.floor(minutesLeft / MINUTES_PER_DAY);
  const duration =
    dayCount > 1 ? t('window.days', { count: dayCount }) : formatCoarseMinutes(minutesLeft);
  return (
    <Row gap="xs" justify="center">
      <Icon icon={Clock} size={12} color={color} />
      <Text variant="caption" color={color} style={styles.countdown}>
        {t('window.timeLeft', { duration })}
      </Text>
    </Row>
  );
}

interface ClosedWindowProps {
  conversation: Conversation;
  draftText: string;
  /** Absent on a channel without templates. */
  onChooseTemplate?: () => void;
  onStartNote: () => void;
}

/** Replaces the text field while the channel refuses free-form replies. */
export function ClosedWindow({
  conversation,
  draftText,
  onChooseTemplate,
  onStartNote,
}: ClosedWindowProps) {
  const { t } = useTranslation('chat');
  const templateTitle = t(
    conversation.lastMessage ? 'window.closedTitle' : 'window.neverOpenedTitle',
  );
  return (
    <Column style={styles.closed}>
      <Row gap="md" align="flex-start">
        <IconTile icon={Clock} tone="warning" />
        <Column fill gap="none">
          <Text weight="bold">
            {onChooseTemplate ? templateTitle : t('window.closedWithoutTemplatesTitle')}
          </Text>
          <Text variant="caption" color="textMuted">
            {onChooseTemplate
              ? t('window.closedMessage')
              : t('window.closedWithoutTemplatesMessage', {
                  channel: getChannelName(conversation.channelKind),
                })}
          </Text>
          {draftText !== '' && (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {t('window.keptDraft', { text: draftText })}
            </Text>
          )}
        </Column>
      </Row>
      <Row wrap>
        {onChooseTemplate && (
          <Button
            size="small"
            icon={LayoutTemplate}
            label={t('window.chooseTemplate')}
            onPress={onChooseTemplate}
            style={styles.button}
          />
        )}
        <Button
          size="small"
          variant="secondary"
          icon={Lock}
          label={t('composer.note')}
          onPress={onStartNote}
          style={styles.button}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  countdown: { fontSize: 11 },
  closed: { paddingTop: spacing.xs },
  button: { flexGrow: 1, flexShrink: 1 },
});
