import { attachmentsApi } from '@/api/attachmentsApi';
import { sendEmail } from '@/api/emailsApi';
import type { Message } from '@/api/generated';
import { messagesApi } from '@/api/messagesApi';
import type { Files } from '@/native';

import type { OutboxItem } from './items';
import { updateOutboxItem, useUploadProgressStore } from './store';

async function uploadFiles(item: OutboxItem, files: Files, signal: AbortSignal): Promise<string[]> {
  const { clientId } = item;
  const entries = [...item.files];
  const setProgress = (fraction: number | undefined) =>
    useUploadProgressStore.setState({ [clientId]: fraction });
  try {
    for (const [index, entry] of entries.entries()) {
      if (entry.attachmentId === undefined && !signal.aborted) {
        setProgress(index / entries.length);
        const attachment = await attachmentsApi.upload(files, entry.file, {
          isVoiceNote: entry.voice !== undefined,
          onProgress: fraction => setProgress((index + fraction) / entries.length),
          signal,
        });
        entries[index] = { ...entry, attachmentId: attachment.id };
        updateOutboxItem(clientId, { files: [...entries] });
      }
    }
  } finally {
    setProgress(undefined);
  }
  return entries.flatMap(entry => entry.attachmentId ?? []);
}

/** Uploads the item's files, then creates its message. Repeating it creates no duplicate. */
export async function deliverItem(
  item: OutboxItem,
  files: Files,
  signal: AbortSignal,
): Promise<Message> {
  const { clientId, conversationId, body, forwardedAttachment, quote, isNote } = item;
  const attachmentIds = await uploadFiles(item, files, signal);
  if (signal.aborted) {
    throw new Error(`The delivery of item ${clientId} was aborted`);
  }
  if (item.email) {
    const { forwardedAttachmentIds, ...fields } = item.email;
    return sendEmail({
      ...fields,
      clientId,
      body,
      attachmentIds: [...forwardedAttachmentIds, ...attachmentIds],
    });
  }
  if (conversationId === null) {
    throw new Error(`Item ${clientId} has no conversationId`);
  }
  return messagesApi.create({
    conversationId,
    clientId,
    body,
    attachmentIds: forwardedAttachment ? [forwardedAttachment.id] : attachmentIds,
    replyToId: quote?.messageId,
    isNote,
  });
}
