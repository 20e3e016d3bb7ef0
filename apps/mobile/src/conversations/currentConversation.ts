import type { NavigationContainerRef, ParamListBase } from '@react-navigation/native';

/** The conversation whose screen is on top, if any. */
export function getCurrentConversationId(
  navigation: NavigationContainerRef<ParamListBase> | undefined,
): string | undefined {
  const route = navigation?.getCurrentRoute();
  return route?.name === 'Chat' || route?.name === 'Email'
    ? (route.params as { conversationId: string }).conversationId
    : undefined;
}
