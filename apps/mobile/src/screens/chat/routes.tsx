import Zap from 'lucide-react-native/icons/zap';

import type { Attachment, QuickReply } from '@/api/generated';
import { DraftPersistence } from '@/chat';
import { i18n } from '@/i18n';
import type { AreaRoutes } from '@/navigation';
import { OutboxService } from '@/outbox';

import { ChatScreen } from './ChatScreen';
import { ForwardAttachmentScreen } from './ForwardAttachmentScreen';
import { ImageViewerScreen } from './ImageViewerScreen';
import { QuickRepliesScreen } from './QuickRepliesScreen';
import { QuickReplyFormScreen } from './QuickReplyFormScreen';

export type ChatParamList = {
  Chat: { conversationId: string; messageId?: string };
  ForwardAttachment: { attachment: Attachment };
  ImageViewer: { attachment: Attachment };
  QuickReplies: undefined;
  QuickReplyForm: { quickReply: QuickReply } | undefined;
};

// From iOS 26, a swipe anywhere goes back, which competes with quoting, seeking and panning.
const EDGE_BACK_GESTURE = { fullScreenGestureEnabled: false };

export const chatRoutes: AreaRoutes = {
  screens: {
    Chat: { component: ChatScreen, path: 'chat/:conversationId', options: EDGE_BACK_GESTURE },
    ForwardAttachment: { component: ForwardAttachmentScreen },
    ImageViewer: {
      component: ImageViewerScreen,
      options: { ...EDGE_BACK_GESTURE, animation: 'fade' },
    },
    QuickReplies: { component: QuickRepliesScreen, path: 'quick-replies' },
    QuickReplyForm: { component: QuickReplyFormScreen },
  },
  moreEntries: [
    {
      route: 'QuickReplies',
      section: 'automation',
      icon: Zap,
      getTitle: () => i18n.t('chat:quickReplies.title'),
      getSubtitle: () => i18n.t('chat:quickReplies.subtitle'),
    },
  ],
  services: [OutboxService, DraftPersistence],
};
