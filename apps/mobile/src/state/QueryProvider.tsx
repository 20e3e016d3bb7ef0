import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { useNative } from '@/native';
import { createQueryClient } from './queryClient';
import { createPersistOptions } from './queryPersistence';

interface QueryProviderProps {
  /** Null while signed out. Use it as the `key` too, so that no cache outlives its account. */
  memberId: string | null;
  children: ReactNode;
}

export function QueryProvider({ memberId, children }: QueryProviderProps) {
  const { storage } = useNative();
  const [client] = useState(createQueryClient);
  const [persistOptions] = useState(() => memberId && createPersistOptions(storage, memberId));

  useEffect(() => () => client.clear(), [client]);

  return persistOptions ? (
    <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  ) : (
    <QueryClientProvider client={client}>{children}</QueryClientProvider>
  );
}
