import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { z } from 'zod';
import { ApiError } from '@/api/errors';
import { uploadFile } from '@/api/transfers';
import { MAX_ATTACHMENT_BYTES } from '@/attachments';
import { useNative } from '@/native';

/** Lets the user pick a spreadsheet and POSTs it to `path`. `progress` is null unless uploading. */
export function useSpreadsheetUpload<Data>(
  path: string,
  schema: z.ZodType<Data>,
  onUploaded: (data: Data) => void,
) {
  const { files } = useNative();
  const [progress, setProgress] = useState<number | null>(null);
  const { mutate, error } = useMutation({
    mutationFn: async () => {
      const [file] = await files.pick({ kind: 'spreadsheet' });
      if (!file) {
        return;
      }
      if (file.sizeBytes > MAX_ATTACHMENT_BYTES) {
        throw new ApiError('file_too_large', `file is larger than ${MAX_ATTACHMENT_BYTES} bytes`);
      }
      setProgress(0);
      onUploaded(await uploadFile(files, path, schema, { file, onProgress: setProgress }));
    },
    onSettled: () => setProgress(null),
  });
  return { pickAndUpload: () => mutate(), progress, error };
}
