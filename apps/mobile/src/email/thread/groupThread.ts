import type { Message } from '@/api/generated';

export type ThreadSection =
  | { type: 'collapsed'; key: string; messages: Message[] }
  | { type: 'expanded' | 'internal'; key: string; message: Message };

export function isEmail(message: Message): boolean {
  return message.details.email !== undefined;
}

/** Puts each run of collapsed emails into one section. `messages` is oldest first. */
export function groupThread(
  messages: readonly Message[],
  isExpanded: (message: Message) => boolean,
): ThreadSection[] {
  const sections: ThreadSection[] = [];
  for (const message of messages) {
    const previous = sections.at(-1);
    if (!isEmail(message) || isExpanded(message)) {
      sections.push({ type: isEmail(message) ? 'expanded' : 'internal', key: message.id, message });
    } else if (previous?.type === 'collapsed') {
      previous.messages.push(message);
    } else {
      sections.push({ type: 'collapsed', key: `collapsed:${message.id}`, messages: [message] });
    }
  }
  return sections;
}
