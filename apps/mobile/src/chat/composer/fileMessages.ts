import type { ChannelRules } from '@/api/generated';
import { getMediaKind } from '@/attachments';
import type { LocalFile } from '@/native';
import type { OutboxFile } from '@/outbox';

import { measureText } from './textLimits';

export interface MessageContent {
  body: string;
  files: OutboxFile[];
}

/**
 * Returns one message per file. The caption goes with the last file, or after it as a text when
 * the channel cannot carry it there.
 */
export function splitFileMessages(
  files: readonly LocalFile[],
  caption: string,
  rules: ChannelRules | null,
): MessageContent[] {
  const messages = files.map(file => ({ body: '', files: [{ file }] }));
  const lastFile = files.at(-1);
  if (caption === '' || !lastFile) {
    return messages;
  }
  const fitsFile =
    rules !== null &&
    getMediaKind(lastFile.mimeType) !== 'audio' &&
    measureText(caption, rules) <= rules.maxCaptionLength;
  return fitsFile
    ? [...messages.slice(0, -1), { body: caption, files: [{ file: lastFile }] }]
    : [...messages, { body: caption, files: [] }];
}
