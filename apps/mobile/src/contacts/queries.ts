import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { contactsApi } from '@/api/contactsApi';
import type { ContactDetail, ContactRequest } from '@/api/generated/types.gen';
import { usePagedList } from '@/api/usePagedList';
import { useDebouncedValue } from '@/state';

const contactKeys = {
  all: ['contacts'],
  tags: ['contacts', 'tags'],
  getListKey: (q?: string, tag?: string) => ['contacts', 'list', { q, tag }],
  getDetailKey: (contactId?: string | null) => ['contacts', 'detail', contactId],
};

/** Contacts in alphabetical order whose name, phone or email contains `searchText`. */
export function useContactSearch(searchText: string, tag?: string) {
  const q = useDebouncedValue(searchText.trim()) || undefined;
  return usePagedList({
    queryKey: contactKeys.getListKey(q, tag),
    fetchPage: (cursor, signal) => contactsApi.list({ q, tag }, cursor, signal),
    isSearch: q !== undefined,
  });
}

export function useContact(contactId: string | null | undefined) {
  return useQuery({
    queryKey: contactKeys.getDetailKey(contactId),
    queryFn: contactId ? () => contactsApi.get(contactId) : skipToken,
  });
}

export function useContactTags() {
  return useQuery({ queryKey: contactKeys.tags, queryFn: contactsApi.listTags });
}

function useContactMutation<Input>(mutationFn: (input: Input) => Promise<ContactDetail>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: contact => {
      queryClient.setQueryData(contactKeys.getDetailKey(contact.id), contact);
      void queryClient.invalidateQueries({ queryKey: contactKeys.all });
    },
  });
}

/** Updates the contact, or creates one without `contactId`. */
export function useSaveContact(contactId?: string) {
  return useContactMutation((body: ContactRequest) =>
    contactId ? contactsApi.update(contactId, body) : contactsApi.create(body),
  );
}

export function useMergeContacts() {
  return useContactMutation(({ targetId, sourceId }: { targetId: string; sourceId: string }) =>
    contactsApi.merge(targetId, sourceId),
  );
}

export function useDeleteContact() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: contactsApi.delete,
    onSuccess: (_result, contactId) => {
      queryClient.removeQueries({ queryKey: contactKeys.getDetailKey(contactId) });
      void queryClient.invalidateQueries({ queryKey: contactKeys.all });
    },
  });
}
