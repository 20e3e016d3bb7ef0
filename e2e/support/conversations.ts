import { expect } from '@playwright/test';
import type { Conversation, ConversationPage } from '@/api/generated';
import type { TestAccount } from './accounts';

/** Waits until the server has a conversation with the contact, and returns it. */
export async function findConversation(
  account: TestAccount,
  contactName: string,
): Promise<Conversation> {
  let conversation: Conversation | undefined;
  await expect(async () => {
    const { items } = await account.get<ConversationPage>('/conversations?limit=100');
    conversation = items.find(item => item.contactName === contactName);
    expect(conversation, `A conversation with ${contactName}`).toBeDefined();
  }).toPass({ timeout: 20_000 });
  return conversation as Conversation;
}
