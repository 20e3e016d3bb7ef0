import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { contactImportsApi } from '@/api/contactsApi';
import type { ContactImport, ContactImportStart } from '@/api/generated/types.gen';
import { zContactImport } from '@/api/generated/zod.gen';
import { usePagedList } from '@/api/usePagedList';
import { useSpreadsheetUpload } from '@/spreadsheets';

const POLL_INTERVAL_MS = 700;

const importKeys = {
  list: ['contactImports', 'list'],
  getDetailKey: (importId?: string) => ['contactImports', 'detail', importId],
  getSkippedRowsKey: (importId: string) => ['contactImports', 'skippedRows', importId],
};

/** Polls while the worker reads or imports the file. */
export function useContactImport(importId: string | undefined) {
  return useQuery({
    queryKey: importKeys.getDetailKey(importId),
    queryFn: importId ? () => contactImportsApi.get(importId) : skipToken,
    refetchInterval: ({ state }) =>
      state.data?.status === 'reading' || state.data?.status === 'importing'
        ? POLL_INTERVAL_MS
        : false,
    meta: { persist: false },
  });
}

/** The member's last started import, so that its progress and result can be reopened. */
export function useLatestImport(): ContactImport | undefined {
  const query = useQuery({
    queryKey: importKeys.list,
    queryFn: contactImportsApi.list,
    staleTime: 0,
    meta: { persist: false },
  });
  return query.data?.items[0];
}

export function useSkippedRows(importId: string) {
  return usePagedList({
    queryKey: importKeys.getSkippedRowsKey(importId),
    fetchPage: (cursor, signal) => contactImportsApi.listSkippedRows(importId, cursor, signal),
  });
}

function useCacheImport() {
  const queryClient = useQueryClient();
  return (contactImport: ContactImport) =>
    queryClient.setQueryData(importKeys.getDetailKey(contactImport.id), contactImport);
}

export function useUploadContactFile(onUploaded: (importId: string) => void) {
  const cacheImport = useCacheImport();
  return useSpreadsheetUpload('/contacts/imports', zContactImport, contactImport => {
    cacheImport(contactImport);
    onUploaded(contactImport.id);
  });
}

export function useSelectSheet(importId: string) {
  return useMutation({
    mutationFn: (sheetName: string) => contactImportsApi.selectSheet(importId, sheetName),
    onSuccess: useCacheImport(),
  });
}

export function useStartImport(importId: string) {
  return useMutation({
    mutationFn: (body: ContactImportStart) => contactImportsApi.start(importId, body),
    onSuccess: useCacheImport(),
  });
}
