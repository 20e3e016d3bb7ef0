import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager, QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { render, renderHook } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { OverlayProvider, ThemeProvider } from '@/design';
import { NativeProvider } from '@/native';
import type { AreaRoutes, RouteName } from '@/navigation';
import { createRouteRegistry, RouteRegistryContext } from '@/navigation/registry';
import { createQueryClient } from '@/state/queryClient';
import { setSession, type Session } from '@/state/sessionStore';
import { AccountContext } from '@/state/useSession';
import { createFakeNativeModules, type FakeNativeModules } from '../../../dev/testing/native';
import { createSession } from './factories';
import { installFakeApi, type FakeHandler } from './fakeApi';

export { createFakeNativeModules };

export interface RenderOptions {
  /** Responses by route, such as `{ 'GET /contacts': createPage([contact]) }`. */
  handlers?: Record<string, FakeHandler>;
  /** An owner by default; null renders signed out. */
  session?: Session | null;
  native?: FakeNativeModules;
  /** The areas whose screens can be opened. */
  areas?: AreaRoutes[];
}

const Stack = createNativeStackNavigator();
const TEST_ROUTE = 'Test';

export function createTestQueryClient(): QueryClient {
  const queryClient = createQueryClient();
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, retry: false, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  return queryClient;
}

function createEnvironment(
  {
    handlers,
    session = createSession(),
    native = createFakeNativeModules(),
    areas = [],
  }: RenderOptions,
  initialRoute?: { name: string; params?: object },
) {
  const api = installFakeApi(handlers);
  const queryClient = createTestQueryClient();
  const navigation = createNavigationContainerRef();
  const registry = createRouteRegistry(areas, session?.member.role ?? null);
  const initialState = { routes: [{ name: TEST_ROUTE }, ...(initialRoute ? [initialRoute] : [])] };
  /** Navigation to screens outside `areas`, as `{ name, params }`. */
  const unhandledRoutes: unknown[] = [];
  setSession(session);
  native.connectivity.subscribe(isOnline => onlineManager.setOnline(isOnline));

  function Providers({ children }: { children: ReactNode }) {
    return (
      <GestureHandlerRootView>
        <NativeProvider native={native}>
          <ThemeProvider>
            <AccountContext value={session}>
              <QueryClientProvider client={queryClient}>
                <RouteRegistryContext value={registry}>
                  <NavigationContainer
                    ref={navigation}
                    initialState={initialState}
                    onUnhandledAction={({ payload }) => unhandledRoutes.push(payload)}
                  >
                    <OverlayProvider>
                      <Stack.Navigator screenOptions={{ headerShown: false }}>
                        <Stack.Screen name={TEST_ROUTE}>{() => children}</Stack.Screen>
                        {registry.screens.map(([name, { component }]) => (
                          <Stack.Screen key={name} name={name} component={component} />
                        ))}
                      </Stack.Navigator>
                    </OverlayProvider>
                  </NavigationContainer>
                </RouteRegistryContext>
              </QueryClientProvider>
            </AccountContext>
          </ThemeProvider>
        </NativeProvider>
      </GestureHandlerRootView>
    );
  }

  return { wrapper: Providers, api, native, navigation, queryClient, unhandledRoutes };
}

/** Renders `element` as a screen, with the app's providers, fake native modules and a fake API. */
export function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  const { wrapper, ...environment } = createEnvironment(options);
  return { ...environment, view: render(element, { wrapper }) };
}

/** Renders the screen `name` that `area` registers. */
export function renderRoute(
  area: AreaRoutes,
  name: RouteName,
  { params, areas = [], ...options }: RenderOptions & { params?: object } = {},
) {
  const { wrapper, ...environment } = createEnvironment(
    { ...options, areas: [area, ...areas] },
    { name, params },
  );
  return { ...environment, view: render(<></>, { wrapper }) };
}

export function renderHookWithProviders<Result>(hook: () => Result, options: RenderOptions = {}) {
  const { wrapper, ...environment } = createEnvironment(options);
  return { ...environment, ...renderHook(hook, { wrapper }) };
}
