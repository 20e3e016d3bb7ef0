import BookOpen from 'lucide-react-native/icons/book-open';
import Info from 'lucide-react-native/icons/info';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TestChatReply } from '@/api/generated';
import {
  Column,
  getTint,
  Icon,
  radius,
  Row,
  spacing,
  Text,
  useTheme,
  type ColorName,
  type IconComponent,
} from '@/design';

export function CustomerBubble({ text }: { text: string }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.bubble, styles.own, { backgroundColor: colors.bubbleOutbound }]}>
      <Text variant="message">{text}</Text>
    </View>
  );
}

export function AssistantBubble({ reply }: { reply: TestChatReply }) {
  const { t } = useTranslation('assistant');
  const { colors } = useTheme();
  const { text, sources, handoffReason, skippedAction } = reply;
  return (
    <Column gap="xs" align="flex-start" aria-live="polite">
      <View style={[styles.bubble, { backgroundColor: getTint(colors.assistantAccent) }]}>
        <Text variant="message">{text}</Text>
      </View>
      {sources.map(({ kind, title }, index) => (
        <Note
          key={index}
          icon={BookOpen}
          color="assistantAccent"
          text={t(`test.sources.${kind}`, { title })}
        />
      ))}
      {handoffReason && (
        <Note
          icon={UserRound}
          color="warning"
          text={t('test.handoff', { reason: t(`test.reasons.${handoffReason}`) })}
        />
      )}
      {skippedAction && (
        <Note icon={Info} color="textMuted" text={t(`test.skipped.${skippedAction}`)} />
      )}
    </Column>
  );
}

function Note({ icon, color, text }: { icon: IconComponent; color: ColorName; text: string }) {
  return (
    <Row gap="xs" style={styles.note}>
      <Icon icon={icon} size={13} color={color} />
      <Text variant="caption" color={color} numberOfLines={2} style={styles.noteText}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.bubble,
  },
  own: { alignSelf: 'flex-end' },
  note: { maxWidth: '85%', paddingLeft: spacing.xs },
  noteText: { flexShrink: 1 },
});
