import { CommonActions, getStateFromPath, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';
import type { Links } from '@/native';
import type { RouteRegistry } from './registry';

const URL_PREFIX = 'alaorden://';

/** A link waits here until a navigator has its screen, such as a chat link before sign-in. */
const usePendingUrl = create<{ url: string | null }>(() => ({ url: null }));

export function findLinkedRoute(
  registry: RouteRegistry,
  url: string,
): { name: string; params?: object } | undefined {
  if (!url.startsWith(URL_PREFIX)) {
    return undefined;
  }
  const screens = Object.fromEntries(
    registry.screens.flatMap(([name, { path }]) => (path ? [[name, path]] : [])),
  );
  const route = getStateFromPath(url.slice(URL_PREFIX.length), { screens })?.routes[0];
  return route && route.name in screens ? { name: route.name, params: route.params } : undefined;
}

/** Collects the launch URL and later ones. Call it once, above the navigator. */
export function useIncomingLinks(links: Links): void {
  useEffect(() => {
    const setUrl = (url: string | null) => usePendingUrl.setState({ url });
    void links.getInitialUrl().then(setUrl);
    return links.onUrl(setUrl);
  }, [links]);
}

/** Pushes the linked screen over the current one, so that Back stays in the app. */
export function useLinkNavigation(registry: RouteRegistry): void {
  const navigation = useNavigation();
  const url = usePendingUrl(state => state.url);
  useEffect(() => {
    const route = url ? findLinkedRoute(registry, url) : undefined;
    if (route) {
      usePendingUrl.setState({ url: null });
      navigation.dispatch(CommonActions.navigate(route.name, route.params, { pop: true }));
    }
  }, [navigation, registry, url]);
}
