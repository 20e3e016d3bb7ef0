import { createContext, useContext, type ComponentType } from 'react';
import type {
  AreaRoutes,
  MoreEntry,
  RouteName,
  ScreenDefinition,
  TabDefinition,
  TabName,
} from './types';

/** What the areas register for the current user. */
export interface RouteRegistry {
  screens: [RouteName, ScreenDefinition][];
  tabs: TabDefinition[];
  moreEntries: MoreEntry[];
  services: ComponentType[];
}

/** `role` is null while signed out. */
export function createRouteRegistry(
  areas: AreaRoutes[],
  role: 'owner' | 'agent' | null,
): RouteRegistry {
  const isAllowed = (entry: { role?: 'owner' }) => entry.role === undefined || entry.role === role;
  const screens = areas
    .map(area => (role ? area.screens : area.signedOutScreens) ?? {})
    .flatMap(definitions => Object.entries(definitions) as [RouteName, ScreenDefinition][])
    .filter(([, definition]) => isAllowed(definition));
  const signedInAreas = role ? areas : [];
  return {
    screens,
    tabs: signedInAreas.flatMap(area => area.tab ?? []),
    moreEntries: signedInAreas.flatMap(area => area.moreEntries ?? []).filter(isAllowed),
    services: signedInAreas.flatMap(area => area.services ?? []),
  };
}

export function hasRoute(registry: RouteRegistry, name: RouteName | TabName): boolean {
  return (
    registry.screens.some(([screenName]) => screenName === name) ||
    registry.tabs.some(tab => tab.name === name)
  );
}

export const RouteRegistryContext = createContext(createRouteRegistry([], null));

export function useRouteRegistry(): RouteRegistry {
  return useContext(RouteRegistryContext);
}

/** Whether the current user's role can open the route. */
export function useHasRoute(name: RouteName | TabName): boolean {
  return hasRoute(useRouteRegistry(), name);
}
