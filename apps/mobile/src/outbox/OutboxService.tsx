import { NavigationContainerRefContext } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useContext, useEffect } from 'react';

import { addMessage, getCurrentConversationId } from '@/conversations';
import { useToast } from '@/design';
import { i18n } from '@/i18n';
import { useNative } from '@/native';
import { useSession } from '@/state';

import { OutboxSender } from './OutboxSender';
import { attachOutbox, detachOutbox } from './store';

/** Loads the signed-in member's outbox and sends it, on whichever screen they are. */
export function OutboxService() {
  const { storage, files } = useNative();
  const memberId = useSession().member.id;
  const queryClient = useQueryClient();
  const showToast = useToast();
  const navigation = useContext(NavigationContainerRefContext);

  useEffect(() => {
    const sender = new OutboxSender({
      files,
      onSent: message => addMessage(queryClient, message),
      onRefused({ conversationId }) {
        // An open conversation shows the reason and a retry button, which a toast would cover.
        if (conversationId !== getCurrentConversationId(navigation)) {
          showToast({ message: i18n.t('chat:sendRefused'), tone: 'danger' });
        }
      },
    });
    let isMounted = true;
    let stopSender: (() => void) | undefined;
    // Stored items are older than any added during the load, so sending waits for them.
    void attachOutbox(storage, memberId).then(() => {
      stopSender = isMounted ? sender.start() : undefined;
    });
    return () => {
      isMounted = false;
      stopSender?.();
      detachOutbox();
    };
  }, [storage, files, memberId, navigation, queryClient, showToast]);

  return null;
}
