import BellRing from 'lucide-react-native/icons/bell-ring';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Lock from 'lucide-react-native/icons/lock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Workflow from 'lucide-react-native/icons/workflow';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';

import type { Message } from '@/api/generated';
import { getChannelName } from '@/conversations';
import { useSession } from '@/state';

import { BubbleLabel } from './Bubble';
import { useChatContext } from './ChatContext';
import { useAuthorName } from './useAuthorName';

const AUTOMATIC_AUTHORS = {
  ai: { icon: Sparkles, color: 'assistantAccent' },
  bot: { icon: Workflow, color: 'assistantAccent' },
  campaign: { icon: Megaphone, color: 'accent' },
  reminder: { icon: BellRing, color: 'accent' },
  system: { icon: Zap, color: 'accent' },
} as const;

export function NoteLabel({ authorName }: { authorName: string }) {
  const { t } = useTranslation('chat');
  return <BubbleLabel icon={Lock} color="warning" text={t('authors.note', { name: authorName })} />;
}

/** Names the sender of an outbound message, unless it is the member's own plain message. */
export function AuthorLabel({ message }: { message: Message }) {
  const { t } = useTranslation('chat');
  const { channelKind, contactTitle } = useChatContext();
  const memberId = useSession().member.id;
  const authorName = useAuthorName(message, contactTitle);
  const { author, authorId, kind } = message;

  if (kind === 'note') {
    return <NoteLabel authorName={authorName} />;
  }
  if (author !== 'agent' && author !== 'contact') {
    return <BubbleLabel {...AUTOMATIC_AUTHORS[author]} text={authorName} />;
  }
  if (authorId === null) {
    return (
      <BubbleLabel
        icon={Smartphone}
        text={t('authors.providerApp', { channel: getChannelName(channelKind) })}
      />
    );
  }
  if (kind === 'template') {
    return (
      <BubbleLabel
        icon={LayoutTemplate}
        color="accent"
        text={`${t('authors.template')} · ${authorName}`}
      />
    );
  }
  return authorId === memberId ? null : <BubbleLabel color="accent" text={authorName} />;
}
