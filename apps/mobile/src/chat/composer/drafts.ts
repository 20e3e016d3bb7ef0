import { useEffect } from 'react';
import { z } from 'zod';

import { useNative } from '@/native';
import { createAccountStore, quoteSchema } from '@/outbox';
import { useSession } from '@/state';

const draftSchema = z.object({
  text: z.string(),
  /** Stored with the text, so that a note never reopens as a message to the customer. */
  isNote: z.boolean(),
  quote: quoteSchema.nullable(),
});

export type Draft = z.infer<typeof draftSchema>;

const EMPTY_DRAFT: Draft = { text: '', isNote: false, quote: null };

const { useStore, attachAccount, detachAccount } = createAccountStore({
  name: 'drafts',
  schema: z.record(z.string(), draftSchema),
  initialState: {},
  merge: (storedDrafts, currentDrafts) => ({ ...storedDrafts, ...currentDrafts }),
});

export function useDraft(conversationId: string): Draft {
  return useStore(drafts => drafts[conversationId] ?? EMPTY_DRAFT);
}

export function updateDraft(conversationId: string, changes: Partial<Draft>): void {
  const { [conversationId]: previousDraft = EMPTY_DRAFT, ...otherDrafts } = useStore.getState();
  const draft = { ...previousDraft, ...changes };
  const isEmpty = draft.text === '' && !draft.isNote && draft.quote === null;
  useStore.setState(isEmpty ? otherDrafts : { ...otherDrafts, [conversationId]: draft }, true);
}

/** Returns the draft's trimmed text and clears it, so that a double tap sends it once. */
export function takeDraftText(conversationId: string): string {
  const text = useStore.getState()[conversationId]?.text ?? '';
  updateDraft(conversationId, { text: '' });
  return text.trim();
}

/** Returns the draft's quote and clears it, so that only the first of several files carries it. */
export function takeDraftQuote(conversationId: string): Draft['quote'] {
  const quote = useStore.getState()[conversationId]?.quote ?? null;
  updateDraft(conversationId, { quote: null });
  return quote;
}

/** Keeps the signed-in member's drafts on the device. */
export function DraftPersistence() {
  const { storage } = useNative();
  const memberId = useSession().member.id;
  useEffect(() => {
    void attachAccount(storage, memberId);
    return detachAccount;
  }, [storage, memberId]);
  return null;
}
