import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { attachmentsApi } from '@/api/attachmentsApi';
import type { Conversation, Template } from '@/api/generated';
import { templatesApi } from '@/api/templatesApi';
import { addMessage } from '@/conversations';
import { useNative, type LocalFile } from '@/native';
import type { TemplateFormValues } from './templateForm';
import { listVariables } from './variables';

const queryKey = ['templates', 'all'];

export function useTemplates() {
  return useQuery({ queryKey, queryFn: templatesApi.list });
}

export function useSyncTemplates() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: templatesApi.sync,
    onSuccess: templates => queryClient.setQueryData(queryKey, templates),
  });
}

export function useDeleteTemplate() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: templatesApi.delete,
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
}

function useUploadHeader() {
  const { files } = useNative();
  return async (file: LocalFile | null) => file && (await attachmentsApi.upload(files, file)).id;
}

export function useCreateTemplate() {
  const queryClient = useQueryClient();
  const uploadHeader = useUploadHeader();
  return useMutation({
    mutationFn: async ({ headerFile, examples, ...fields }: TemplateFormValues) =>
      templatesApi.create({
        ...fields,
        examples: Object.fromEntries(
          listVariables(fields.body).map(name => [name, examples[name] ?? '']),
        ),
        headerAttachmentId: await uploadHeader(headerFile),
      }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
}

interface TemplateMessage {
  clientId: string;
  values: Record<string, string>;
  headerFile: LocalFile | null;
}

export function useSendTemplate(template: Template, conversation: Conversation) {
  const queryClient = useQueryClient();
  const uploadHeader = useUploadHeader();
  return useMutation({
    mutationFn: async ({ headerFile, ...fields }: TemplateMessage) =>
      templatesApi.send(template.id, {
        ...fields,
        conversationId: conversation.id,
        attachmentId: await uploadHeader(headerFile),
      }),
    onSuccess: message => addMessage(queryClient, message),
  });
}
