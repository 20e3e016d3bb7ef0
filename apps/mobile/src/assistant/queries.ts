import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { assistantApi } from '@/api/assistantApi';
import type { FaqInput, ProductInput } from '@/api/generated';
import { usePagedList } from '@/api/usePagedList';
import { useNative, type LocalFile } from '@/native';

export function useAssistantConfig() {
  return useQuery({ queryKey: ['assistant', 'config'], queryFn: assistantApi.getConfig });
}

/** The settings and the counts as one result, for `QueryView`. */
export function useAssistantOverview() {
  const config = useAssistantConfig();
  const summary = useQuery({
    queryKey: ['assistant', 'summary'],
    queryFn: assistantApi.getSummary,
  });
  return {
    data: config.data && summary.data && { config: config.data, summary: summary.data },
    isError: config.isError || summary.isError,
    isFetching: config.isFetching || summary.isFetching,
    refetch: () => Promise.all([config.refetch(), summary.refetch()]),
  };
}

export function useSuggestions() {
  return useQuery({
    queryKey: ['assistant', 'suggestions'],
    queryFn: assistantApi.listSuggestions,
  });
}

export function useFaqs() {
  return usePagedList({ queryKey: ['assistant', 'faqs'], fetchPage: assistantApi.listFaqs });
}

export function useProducts(searchText: string) {
  return usePagedList({
    queryKey: ['assistant', 'products', searchText],
    fetchPage: (cursor, signal) => assistantApi.listProducts(searchText, cursor, signal),
    isSearch: searchText !== '',
  });
}

/** Resolves once the assistant's screens have reloaded, so that they show the change. */
function useAssistantMutation<Variables, Data>(
  mutationFn: (variables: Variables) => Promise<Data>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['assistant'] }),
  });
}

export function useUpdateAssistantConfig() {
  return useAssistantMutation(assistantApi.updateConfig);
}

export function useSaveFaq(faqId: string | undefined) {
  return useAssistantMutation((values: FaqInput) =>
    faqId ? assistantApi.updateFaq(faqId, values) : assistantApi.createFaq(values),
  );
}

export function useDeleteFaq() {
  return useAssistantMutation(assistantApi.deleteFaq);
}

export function useApproveSuggestion() {
  return useAssistantMutation(({ id, question, answer }: FaqInput & { id: string }) =>
    assistantApi.approveSuggestion(id, { question, answer }),
  );
}

export function useDismissSuggestion() {
  return useAssistantMutation(assistantApi.dismissSuggestion);
}

export function useSaveProduct(productId: string | undefined) {
  return useAssistantMutation((values: ProductInput) =>
    productId ? assistantApi.updateProduct(productId, values) : assistantApi.createProduct(values),
  );
}

export function useDeleteProduct() {
  return useAssistantMutation(assistantApi.deleteProduct);
}

export function usePreviewProductImport() {
  const { files } = useNative();
  return useMutation({
    mutationFn: (file: LocalFile) => assistantApi.importProducts(files, file, true),
  });
}

export function useImportProducts() {
  const { files } = useNative();
  return useAssistantMutation((file: LocalFile) => assistantApi.importProducts(files, file, false));
}
