import type { Attachment, ChannelRules } from '@/api/generated';
import { formatFileSize } from '@/format';
import { i18n } from '@/i18n';

export const MAX_ATTACHMENT_BYTES = 25 * 1024 * 1024;

const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];

type MediaKind = Attachment['kind'];

interface CheckedFile {
  mimeType: string;
  sizeBytes: number;
  /** Derived from `mimeType` when absent. */
  kind?: MediaKind;
}

/** Mirrors the server's classification of an upload. */
export function getMediaKind(mimeType: string): MediaKind {
  const [type] = mimeType.split('/');
  if (IMAGE_MIME_TYPES.includes(mimeType)) {
    return 'image';
  }
  return type === 'video' || type === 'audio' ? type : 'document';
}

/** Returns why no channel can take the file, or null. */
export function getSizeProblem({ sizeBytes }: CheckedFile): string | null {
  if (sizeBytes === 0) {
    return i18n.t('attachments:limits.empty');
  }
  return sizeBytes > MAX_ATTACHMENT_BYTES
    ? i18n.t('attachments:limits.tooLarge', {
        size: formatFileSize(sizeBytes),
        limit: formatFileSize(MAX_ATTACHMENT_BYTES),
      })
    : null;
}

/** Returns why the channel refuses the file, both as its own kind and as a document, or null. */
export function getChannelProblem(
  file: CheckedFile,
  rules: ChannelRules,
  channelName: string,
): string | null {
  const kind = file.kind ?? getMediaKind(file.mimeType);
  if (kind === 'voice') {
    // The server converts a voice note to the channel's format.
    return null;
  }
  const sizeLimits = rules.media
    .filter(rule => rule.kind === kind || rule.kind === 'document')
    .filter(rule => rule.mimeTypes.length === 0 || rule.mimeTypes.includes(file.mimeType))
    .map(rule => rule.maxBytes);
  if (sizeLimits.length === 0) {
    return i18n.t('attachments:limits.unsupportedType', { channel: channelName });
  }
  const maxBytes = Math.max(...sizeLimits);
  return file.sizeBytes > maxBytes
    ? i18n.t('attachments:limits.tooLargeForChannel', {
        channel: channelName,
        size: formatFileSize(file.sizeBytes),
        limit: formatFileSize(maxBytes),
      })
    : null;
}
