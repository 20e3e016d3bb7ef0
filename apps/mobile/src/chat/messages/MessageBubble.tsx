import Ban from 'lucide-react-native/icons/ban';
import Forward from 'lucide-react-native/icons/forward';
import Info from 'lucide-react-native/icons/info';
import Pointer from 'lucide-react-native/icons/pointer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Message } from '@/api/generated';
import { getChannelName, supportsMarkup } from '@/conversations';
import { Icon, radius, Row, spacing, Text, useTheme, type IconComponent } from '@/design';
import { getFailureText } from '@/outbox';

import { AuthorLabel } from './AuthorLabel';
import { Bubble, BubbleLabel, type BubbleTone } from './Bubble';
import { useChatContext } from './ChatContext';
import { DetailCards, hasDetailCards } from './DetailCards';
import { isPlayable, MessageAttachment } from './MessageAttachment';
import { MessageMeta, type DeliveryState } from './MessageMeta';
import { MessageText } from './MessageText';
import { QuoteBlock } from './QuoteBlock';
import { SendFailure } from './SendFailure';
import { SwipeToQuote } from './SwipeToQuote';
import { canQuote, useQuoteMessage } from './useQuoteMessage';
import { useRetryMessage } from './useRetryMessage';

export const MEDIA_BUBBLE_WIDTH = 264;
const STICKER_BUBBLE_WIDTH = 150;

interface MessageProps {
  message: Message;
}

function isSticker({ attachments: [attachment], deletedAt }: Message): boolean {
  return attachment?.kind === 'sticker' && attachment.hasPreview && !deletedAt;
}

function getTone(message: Message): BubbleTone {
  if (isSticker(message)) {
    return 'transparent';
  }
  if (message.kind === 'note') {
    return 'note';
  }
  if (message.author === 'ai' || message.author === 'bot') {
    return 'assistant';
  }
  return message.direction === 'in' ? 'inbound' : 'outbound';
}

function getWidth(message: Message): number | undefined {
  if (isSticker(message)) {
    return STICKER_BUBBLE_WIDTH;
  }
  const hasMedia = message.attachments.length > 0 || hasDetailCards(message.details);
  return hasMedia && !message.deletedAt ? MEDIA_BUBBLE_WIDTH : undefined;
}

function getDeliveryState({ sendState, read }: Message): DeliveryState | null {
  return sendState === 'delivered' && read ? 'read' : sendState;
}

function Placeholder({ icon, text }: { icon: IconComponent; text: string }) {
  return (
    <Row>
      <Icon icon={icon} size={16} color="textMuted" />
      <Text weight="regular" color="textMuted" style={styles.placeholder}>
        {text}
      </Text>
    </Row>
  );
}

function MessageContent({ message }: MessageProps) {
  const { t } = useTranslation('chat');
  const { channelKind, openMenu } = useChatContext();
  const { kind, body, details, replyTo, attachments } = message;
  if (message.deletedAt) {
    return <Placeholder icon={Ban} text={t('message.deleted')} />;
  }
  return (
    <>
      {details.isForwarded && <BubbleLabel icon={Forward} text={t('message.forwarded')} />}
      {replyTo && <QuoteBlock quoted={replyTo} />}
      {kind === 'button_reply' && <BubbleLabel icon={Pointer} text={t('message.buttonReply')} />}
      <DetailCards details={details} />
      {attachments.map(attachment => (
        <MessageAttachment
          key={attachment.id}
          attachment={attachment}
          onLongPress={() => openMenu(message, attachment.id)}
        />
      ))}
      {kind === 'unsupported' && (
        <Placeholder
          icon={Info}
          text={t('message.unsupported', { channel: getChannelName(channelKind) })}
        />
      )}
      {body !== '' && <MessageText text={body} hasMarkup={supportsMarkup(channelKind)} />}
    </>
  );
}

function DeliveryFailure({ message }: MessageProps) {
  const retry = useRetryMessage();
  return (
    <SendFailure
      reason={getFailureText(message.failureReason)}
      isRetrying={retry.isPending}
      onRetry={() => retry.mutate(message.id)}
    />
  );
}

export function MessageBubble({ message }: MessageProps) {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const { openMenu } = useChatContext();
  const quoteMessage = useQuoteMessage(message);
  const { direction, reaction, deletedAt } = message;
  const side = direction === 'in' ? 'left' : 'right';
  const audio = deletedAt ? undefined : message.attachments.find(isPlayable);
  const openOwnMenu = deletedAt ? undefined : () => openMenu(message, message.attachments[0]?.id);
  return (
    <SwipeToQuote isEnabled={canQuote(message)} onQuote={quoteMessage}>
      {isSwiping => (
        <>
          <Bubble
            testID="message-bubble"
            tone={getTone(message)}
            side={side}
            width={getWidth(message)}
            onOpenMenu={isSwiping ? undefined : openOwnMenu}
          >
            {direction === 'out' && <AuthorLabel message={message} />}
            <MessageContent message={message} />
            <MessageMeta
              createdAt={message.createdAt}
              delivery={getDeliveryState(message)}
              isEdited={Boolean(message.editedAt) && !deletedAt}
              track={audio && { id: audio.id, durationSec: audio.durationSec ?? 0 }}
              onOpenMenu={openOwnMenu}
            />
          </Bubble>
          {reaction && !deletedAt ? (
            <View
              style={[
                styles.reaction,
                styles[side],
                { backgroundColor: colors.surfaceRaised, borderColor: colors.background },
              ]}
            >
              <Text aria-label={t('message.reaction', { emoji: reaction })}>{reaction}</Text>
            </View>
          ) : null}
          {message.sendState === 'failed' && !deletedAt && (
            <DeliveryFailure key={message.id} message={message} />
          )}
        </>
      )}
    </SwipeToQuote>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexShrink: 1 },
  reaction: {
    marginTop: -6,
    marginHorizontal: spacing.md,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderWidth: 2,
    borderRadius: radius.full,
  },
  left: { alignSelf: 'flex-start' },
  right: { alignSelf: 'flex-end' },
});
