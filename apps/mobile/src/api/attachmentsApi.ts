import type { Files, LocalFile } from '@/native';

import type { Attachment } from './generated';
import { zAttachment } from './generated/zod.gen';
import { downloadFile, uploadFile } from './transfers';

/** A preview is a WebP thumbnail or, for audio, AAC in M4A, which both platforms decode. */
export type AttachmentVariant = 'original' | 'preview';

interface TransferOptions {
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

function describePreview({ kind }: Attachment) {
  return kind === 'voice' || kind === 'audio'
    ? { name: 'audio.m4a', mimeType: 'audio/mp4' }
    : { name: 'preview.webp', mimeType: 'image/webp' };
}

export const attachmentsApi = {
  upload(
    files: Files,
    file: LocalFile,
    { isVoiceNote = false, ...options }: TransferOptions & { isVoiceNote?: boolean } = {},
  ) {
    const path = `/attachments?fileName=${encodeURIComponent(file.name)}&isVoiceNote=${isVoiceNote}`;
    return uploadFile(files, path, zAttachment, { file, ...options });
  },

  /** Returns the cached file, downloading it first if needed. */
  download(
    files: Files,
    attachment: Attachment,
    variant: AttachmentVariant,
    options?: TransferOptions,
  ) {
    const { id, fileName, mimeType } = attachment;
    const sharedOptions = { ...options, cacheKey: `${id}-${variant}` };
    return variant === 'original'
      ? downloadFile(files, `/attachments/${id}`, { ...sharedOptions, name: fileName, mimeType })
      : downloadFile(files, `/attachments/${id}/preview`, {
          ...sharedOptions,
          ...describePreview(attachment),
        });
  },
};
