import { useQuery } from '@tanstack/react-query';

import { attachmentsApi, type AttachmentVariant } from '@/api/attachmentsApi';
import type { Attachment } from '@/api/generated';
import { useNative, type Files, type LocalFile } from '@/native';

const LOCAL_URI_OPTIONS = {
  staleTime: Infinity,
  // The file may be on the device already, so the query runs offline too.
  networkMode: 'always',
  refetchOnReconnect: true,
  meta: { persist: false },
} as const;

export async function loadAttachmentUri(
  files: Files,
  attachment: Attachment,
  variant: AttachmentVariant,
): Promise<string> {
  return files.resolveUri(await attachmentsApi.download(files, attachment, variant));
}

/** Downloads the attachment once and returns a query of its local URI, which also works offline. */
export function useAttachmentUri(attachment: Attachment, variant: AttachmentVariant) {
  const { files } = useNative();
  return useQuery({
    ...LOCAL_URI_OPTIONS,
    queryKey: ['attachmentUri', attachment.id, variant],
    queryFn: () => loadAttachmentUri(files, attachment, variant),
    enabled: variant === 'original' ? attachment.state === 'ready' : attachment.hasPreview,
  });
}

export function useLocalFileUri(file: LocalFile): string | undefined {
  const { files } = useNative();
  return useQuery({
    ...LOCAL_URI_OPTIONS,
    queryKey: ['localFileUri', file.uri],
    queryFn: () => files.resolveUri(file),
  }).data;
}
