export { createAccountStore } from './accountStore';
export { getFailureText, getRefusalText } from './failureText';
export { createClientId, quoteSchema, type OutboxFile, type OutboxItem, type Quote } from './items';
export { OutboxService } from './OutboxService';
export {
  useOutbox,
  useOutboxCount,
  useOutboxItems,
  useUploadProgress,
  type OutboxInput,
} from './useOutbox';
