import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Headphones from 'lucide-react-native/icons/headphones';
import ImageIcon from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import Sticker from 'lucide-react-native/icons/sticker';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import type { Conversation, Member } from '@/api/generated';
import { useDraft } from '@/chat';
import { describeMessage, removeMarkup } from '@/conversations';
import type { ColorName, IconComponent } from '@/design';
import { getFirstName } from '@/format';
import { i18n } from '@/i18n';
import { useOutboxItems } from '@/outbox';
import { useMember, useSession } from '@/state';

const MEDIA_ICONS = {
  image: ImageIcon,
  video: Video,
  audio: Headphones,
  voice: Mic,
  sticker: Sticker,
  document: FileText,
};

interface RowSnippet {
  text: string;
  icon?: IconComponent;
  status?: { label: string; color: ColorName };
}

/** An email's subject, or the last message, prefixed with the member who wrote it. */
function describeConversation(
  { subject, lastMessage, channelKind }: Conversation,
  author: Member | undefined,
  viewerId: string,
): string {
  if (subject || !lastMessage) {
    return subject ?? '';
  }
  const text = describeMessage(lastMessage, channelKind);
  if (lastMessage.authorId === viewerId) {
    return i18n.t('inbox:snippet.fromMe', { text });
  }
  return author
    ? i18n.t('inbox:snippet.fromTeammate', { name: getFirstName(author.displayName), text })
    : text;
}

/** The second line of a row. What the member has not yet sent comes before the last message. */
export function useRowSnippet(conversation: Conversation): RowSnippet {
  const { t } = useTranslation('inbox');
  const { id, lastMessage, channelKind, unread } = conversation;
  const { member } = useSession();
  const author = useMember(lastMessage?.authorId);
  const unsentItem = useOutboxItems(id).at(-1);
  const draftText = useDraft(id).text.trim();
  const failed = {
    icon: CircleAlert,
    status: { label: t('row.failed'), color: 'danger' },
  } as const;

  if (unsentItem) {
    const queued = { icon: Clock, status: { label: t('row.queued'), color: 'textMuted' } } as const;
    return {
      ...(unsentItem.errorCode ? failed : queued),
      text: removeMarkup(unsentItem.body, channelKind),
    };
  }
  if (draftText && unread === 0) {
    return { status: { label: t('row.draft'), color: 'warning' }, text: draftText };
  }
  if (lastMessage?.sendState === 'failed' && !lastMessage.isDeleted) {
    return { ...failed, text: describeMessage(lastMessage, channelKind) };
  }
  const mediaKind = channelKind !== 'email' && !lastMessage?.isDeleted && lastMessage?.mediaKind;
  return {
    text: describeConversation(conversation, author, member.id),
    icon: mediaKind ? MEDIA_ICONS[mediaKind] : undefined,
  };
}
