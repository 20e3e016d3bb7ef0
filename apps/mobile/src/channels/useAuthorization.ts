import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { channelsApi } from '@/api/channelsApi';
import { hasErrorCode } from '@/api/errors';
import type { AuthorizationCreate } from '@/api/generated';
import { getChannelName } from '@/conversations';
import { useToast } from '@/design';
import { useErrorToast } from '@/forms';
import { useNative } from '@/native';
import { needsSystemBrowser, type ChatChannel } from './kinds';
import { useReloadChannels } from './queries';

const POLL_INTERVAL_MS = 1500;

export type Authorization = ReturnType<typeof useAuthorization>;

/** Polls one attempt until it ends. An attempt that was cancelled or replaced elsewhere is null. */
function useAttempt(channelId: string, attemptId: string | undefined) {
  async function fetchAttempt() {
    try {
      const attempt = await channelsApi.getAuthorization(channelId);
      return attempt.id === attemptId ? attempt : null;
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) {
        return null;
      }
      throw error;
    }
  }

  return useQuery({
    queryKey: ['channelAuthorization', attemptId],
    queryFn: fetchAttempt,
    enabled: attemptId !== undefined,
    refetchInterval: ({ state: { data } }) =>
      data === undefined || data?.status === 'pending' ? POLL_INTERVAL_MS : false,
    meta: { persist: false },
  });
}

/** Runs the provider's authorisation. The outcome comes from the server, never from a redirect. */
export function useAuthorization(channel: ChatChannel) {
  const { t } = useTranslation('channels');
  const { links } = useNative();
  const showToast = useToast();
  const showError = useErrorToast('channels');
  const reloadChannels = useReloadChannels();

  function openInBrowser(url: string) {
    links
      .openUrl(url)
      .catch(() => showToast({ message: t('authorization.browserFailed'), tone: 'danger' }));
  }

  const start = useMutation({
    mutationFn: (options: AuthorizationCreate) =>
      channelsApi.startAuthorization(channel.id, options),
    onSuccess: ({ url }) => needsSystemBrowser(channel.kind) && openInBrowser(url),
    onError: showError,
  });
  const cancel = useMutation({
    mutationFn: () => channelsApi.cancelAuthorization(channel.id),
    onMutate: () => start.reset(),
    onSuccess: reloadChannels,
    onError: showError,
  });

  const { data: attempt, refetch } = useAttempt(channel.id, start.data?.id);
  const hasEnded = attempt !== undefined && attempt?.status !== 'pending';

  const reportEnd = useEffectEvent(() => {
    void reloadChannels();
    if (attempt?.status === 'succeeded') {
      const message = t('connected', { channel: getChannelName(channel.kind) });
      showToast({ message, tone: 'success' });
    }
  });
  useEffect(() => {
    if (hasEnded) {
      reportEnd();
    }
  }, [hasEnded]);

  return {
    /** The provider's page, while an attempt started on this screen is pending. */
    url: hasEnded ? undefined : start.data?.url,
    error: attempt?.error ?? null,
    isStarting: start.isPending,
    isCancelling: cancel.isPending,
    start: start.mutate,
    cancel: () => cancel.mutate(),
    checkOutcome: () => void refetch(),
    openInBrowser,
  };
}
