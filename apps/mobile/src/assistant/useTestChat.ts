import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { assistantApi } from '@/api/assistantApi';
import type { TestChatReply } from '@/api/generated';

export interface TestTurn {
  text: string;
  reply: TestChatReply;
}

/** A rehearsal that lives only on this screen. A message that failed stays as `pendingText`. */
export function useTestChat() {
  const [turns, setTurns] = useState<TestTurn[]>([]);
  const { mutate, reset, variables, isPending, error } = useMutation({
    mutationFn: (text: string) =>
      assistantApi.sendTestMessage({ text, dialogueToken: turns.at(-1)?.reply.dialogueToken }),
  });

  return {
    turns,
    isReplying: isPending,
    error,
    pendingText: isPending || error ? variables : undefined,
    sendText: (text: string) =>
      mutate(text, { onSuccess: reply => setTurns(previous => [...previous, { text, reply }]) }),
    restartChat: () => {
      reset();
      setTurns([]);
    },
  };
}
