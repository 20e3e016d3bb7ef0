import type { Files, LocalFile } from '@/native';
import { api } from './client';
import type { AssistantConfigInput, FaqInput, ProductInput, TestChatInput } from './generated';
import {
  zAssistantConfig,
  zAssistantSummary,
  zFaq,
  zFaqPage,
  zProduct,
  zProductImportReport,
  zProductPage,
  zSuggestedFaqPage,
  zTestChatReply,
} from './generated/zod.gen';
import { uploadFile } from './transfers';

// A self-hosted language model can take longer than an ordinary request.
const TEST_CHAT_TIMEOUT_MS = 60_000;

export const assistantApi = {
  getConfig: () => api.get('/assistant', zAssistantConfig),
  updateConfig: (body: AssistantConfigInput) => api.patch('/assistant', body, zAssistantConfig),
  getSummary: () => api.get('/assistant/summary', zAssistantSummary),
  sendTestMessage: (body: TestChatInput) =>
    api.post('/assistant/test-chat', body, zTestChatReply, { timeout: TEST_CHAT_TIMEOUT_MS }),

  listFaqs: (cursor?: string, signal?: AbortSignal) =>
    api.get('/assistant/faqs', zFaqPage, { params: { cursor }, signal }),
  createFaq: (body: FaqInput) => api.post('/assistant/faqs', body, zFaq),
  updateFaq: (id: string, body: FaqInput) => api.patch(`/assistant/faqs/${id}`, body, zFaq),
  deleteFaq: (id: string) => api.delete(`/assistant/faqs/${id}`),

  listSuggestions: () => api.get('/assistant/suggestions', zSuggestedFaqPage),
  approveSuggestion: (id: string, body: FaqInput) =>
    api.post(`/assistant/suggestions/${id}/approve`, body, zFaq),
  dismissSuggestion: (id: string) => api.delete(`/assistant/suggestions/${id}`),

  listProducts: (q: string, cursor?: string, signal?: AbortSignal) =>
    api.get('/assistant/products', zProductPage, { params: { q, cursor }, signal }),
  createProduct: (body: ProductInput) => api.post('/assistant/products', body, zProduct),
  updateProduct: (id: string, body: ProductInput) =>
    api.patch(`/assistant/products/${id}`, body, zProduct),
  deleteProduct: (id: string) => api.delete(`/assistant/products/${id}`),
  importProducts: (files: Files, file: LocalFile, isDryRun: boolean) =>
    uploadFile(files, `/assistant/products/import?dryRun=${isDryRun}`, zProductImportReport, {
      file,
    }),
};
