export {
  conversationKeys,
  findCachedConversation,
  removeConversation,
  storeConversation,
} from './conversationCache';
export * from './labels';
export { addMessage, messageKeys, storeMessage } from './messageCache';
export * from './mutations';
export * from './queries';
export * from './useMessages';
export * from './useOpenConversation';
