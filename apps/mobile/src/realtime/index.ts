export { RealtimeConnection, sendTyping, subscribeToFrames } from './RealtimeConnection';
export { useTypingMemberIds } from './typing';
