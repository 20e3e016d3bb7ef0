export { useHasRoute, useRouteRegistry } from './registry';
export type {
  AppNavigation,
  AreaRoutes,
  MoreEntry,
  RootStackParamList,
  RouteName,
  ScreenProps,
  TabParamList,
} from './types';
export { useAppNavigation } from './useAppNavigation';
