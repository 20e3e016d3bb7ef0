export {
  conversationKeys,
  findCachedConversation,
  removeConversation,
  storeConversation,
} from './conversationCache';
export * from './currentConversation';
export * from './labels';
export { addMessage, messageKeys, storeMessage } from './messageCache';
export * from './mutations';
export * from './queries';
export * from './replyWindow';
export * from './spanStyles';
export * from './textSpans';
export * from './useMessages';
export * from './useOpenChannel';
export * from './useOpenConversation';
export * from './useStatusChange';
