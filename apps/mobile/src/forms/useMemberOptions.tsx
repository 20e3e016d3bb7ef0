import { Avatar, type Option } from '@/design';
import { useMember, useMembers } from '@/state';

/** The active members as options, plus `selectedId` if that member was removed since. */
export function useMemberOptions(selectedId?: string | null): Option<string>[] {
  const activeMembers = useMembers().data ?? [];
  const selected = useMember(selectedId);
  const members = selected?.removedAt ? [...activeMembers, selected] : activeMembers;
  return members.map(({ id, displayName }) => ({
    value: id,
    label: displayName,
    leading: <Avatar name={displayName} size={28} />,
  }));
}
