import { useMarkUnread } from '@/conversations';
import { useAppNavigation } from '@/navigation';

/** Returns the function that closes the conversation's screen and marks it as unread. */
export function useLeaveAsUnread(id: string): () => void {
  const navigation = useAppNavigation();
  const { mutate: markUnread } = useMarkUnread();
  return () => {
    // Leaving comes first, because a conversation that is on screen marks itself read again.
    navigation.goBack();
    markUnread({ id });
  };
}
