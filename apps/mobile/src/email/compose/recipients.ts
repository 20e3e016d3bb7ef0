import type { Message } from '@/api/generated';

export interface Recipients {
  to: string[];
  cc: string[];
}

type Parent = Pick<Message, 'direction' | 'details' | 'toList' | 'ccList'>;

function excludeAddresses(addresses: (string | null | undefined)[], excluded: string[]): string[] {
  const presentAddresses = addresses.flatMap(address => address ?? []);
  return [...new Set(presentAddresses)].filter(address => !excluded.includes(address));
}

/** Answering one of the business's own emails writes to its recipients again. */
export function getReplyRecipients(parent: Parent, ownAddress: string): Recipients {
  if (parent.direction === 'out') {
    return { to: excludeAddresses(parent.toList, [ownAddress]), cc: [] };
  }
  const { replyToAddress, fromAddress } = parent.details.email ?? {};
  return { to: excludeAddresses([replyToAddress, fromAddress], [ownAddress]).slice(0, 1), cc: [] };
}

export function getReplyAllRecipients(parent: Parent, ownAddress: string): Recipients {
  const { to } = getReplyRecipients(parent, ownAddress);
  return { to, cc: excludeAddresses([...parent.toList, ...parent.ccList], [ownAddress, ...to]) };
}

/** Splits typed or pasted text, such as `Ana <ana@example.com>; luis@example.com`. */
export function splitAddresses(text: string): string[] {
  const entries = text
    .toLowerCase()
    .replace(/"[^"]*"/g, '')
    .split(/[,;]/);
  return entries.flatMap(entry => {
    const words = entry.split(/[\s<>]+/).filter(Boolean);
    const hasDisplayName = /<.*@/.test(entry);
    return hasDisplayName ? words.filter(word => word.includes('@')) : words;
  });
}
