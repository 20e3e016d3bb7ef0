import { useChannels } from '@/state';

/** The workspace's email channel. Its `displayName` is the business's address while connected. */
export function useEmailChannel() {
  const query = useChannels();
  return { query, channel: query.data?.find(channel => channel.kind === 'email') };
}
