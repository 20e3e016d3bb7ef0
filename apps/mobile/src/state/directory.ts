import { useQuery } from '@tanstack/react-query';
import { directoryApi } from '@/api/directoryApi';
import type { Channel, Member } from '@/api/generated';

export const MEMBERS_QUERY_KEY = ['members', 'all'];
export const CHANNELS_QUERY_KEY = ['channels', 'all'];

/** Realtime events keep both lists current, so rows that mount later need no refetch. */
const staleTime = 10 * 60 * 1000;

const membersOptions = {
  queryKey: MEMBERS_QUERY_KEY,
  queryFn: directoryApi.listMembers,
  staleTime,
};
const channelsOptions = {
  queryKey: CHANNELS_QUERY_KEY,
  queryFn: directoryApi.listChannels,
  staleTime,
};

function selectActiveMembers(members: Member[]): Member[] {
  return members.filter(member => member.removedAt === null);
}

/** The query of the members who can be assigned work. */
export function useMembers() {
  return useQuery({ ...membersOptions, select: selectActiveMembers });
}

/** Finds removed members too, because old messages still name them. */
export function useMember(memberId: string | null | undefined): Member | undefined {
  const select = (members: Member[]) => members.find(member => member.id === memberId);
  return useQuery({ ...membersOptions, select }).data;
}

export function useChannels() {
  return useQuery(channelsOptions);
}

export function useChannel(channelId: string | null | undefined): Channel | undefined {
  const select = (channels: Channel[]) => channels.find(channel => channel.id === channelId);
  return useQuery({ ...channelsOptions, select }).data;
}
