import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text } from '@/design';
import { formatTime, useTimeZone } from '@/format';

import { usePlaybackTime } from '../voice/VoicePlayer';

const DELIVERY_MARKS = {
  queued: { icon: Clock, color: 'textMuted' },
  sent: { icon: Check, color: 'textMuted' },
  // The stroke width tells these two apart without colour.
  delivered: { icon: CheckCheck, color: 'textMuted', strokeWidth: 1.5 },
  read: { icon: CheckCheck, color: 'accent', strokeWidth: 3.25 },
  failed: { icon: CircleAlert, color: 'danger' },
} as const;

export type DeliveryState = keyof typeof DELIVERY_MARKS;

interface MessageMetaProps {
  createdAt: string;
  delivery: DeliveryState | null;
  isEdited?: boolean;
  track?: { id: string; durationSec: number };
  /** Replaces the time, as "En cola" does. */
  status?: string;
  /** The screen reader's way to the long-press menu. */
  onOpenMenu?: () => void;
}

/** The last line of a bubble: duration, time and delivery state. */
export function MessageMeta({
  createdAt,
  delivery,
  isEdited,
  track,
  status,
  onOpenMenu,
}: MessageMetaProps) {
  const { t } = useTranslation('chat');
  const timeZone = useTimeZone();
  const playbackTime = usePlaybackTime(track?.id, track?.durationSec ?? 0);
  const timeText = delivery === 'queued' ? t('delivery.queued') : formatTime(createdAt, timeZone);
  const parts = [track && playbackTime, isEdited && t('message.edited'), status ?? timeText];
  return (
    <Row gap="xs" justify="flex-end" style={styles.meta}>
      {delivery === 'queued' && <Icon {...DELIVERY_MARKS.queued} size={12} />}
      {/* VoiceOver does not offer the actions of a `Text`. */}
      <View
        accessible
        accessibilityActions={onOpenMenu && [{ name: 'longpress', label: t('message.options') }]}
        onAccessibilityAction={onOpenMenu}
      >
        <Text variant="caption" color="textMuted" style={styles.text}>
          {parts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {delivery && delivery !== 'queued' && (
        <View accessible role="img" aria-label={t(`delivery.${delivery}`)}>
          <Icon {...DELIVERY_MARKS[delivery]} size={15} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  meta: { marginTop: -3 },
  text: { fontSize: 11 },
});
