import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

export const TYPING_TIMEOUT_MS = 5000;

interface Typist {
  conversationId: string;
  memberId: string;
}

const useTypists = create<Typist[]>(() => []);

function removeTypists(shouldRemove: (typist: Typist) => boolean): void {
  useTypists.setState(typists => typists.filter(typist => !shouldRemove(typist)), true);
}

export function clearTyping(conversationId: string, memberId: string | null): void {
  removeTypists(typist => typist.conversationId === conversationId && typist.memberId === memberId);
}

/** Shows the member as typing until they send, or until `TYPING_TIMEOUT_MS` of silence. */
export function showTyping(conversationId: string, memberId: string): void {
  const typist = { conversationId, memberId };
  clearTyping(conversationId, memberId);
  useTypists.setState(typists => [...typists, typist], true);
  setTimeout(() => removeTypists(other => other === typist), TYPING_TIMEOUT_MS);
}

/** The teammates who are typing in the conversation. */
export function useTypingMemberIds(conversationId: string): string[] {
  return useTypists(
    useShallow(typists =>
      typists
        .filter(typist => typist.conversationId === conversationId)
        .map(typist => typist.memberId),
    ),
  );
}
