import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext, useMemo, useState } from 'react';
import { OverlayProvider } from '@/design';
import { hasIncompleteProfile, type Account } from '@/state';
import { AccountContext } from '@/state/useSession';
import { areas } from './areas';
import { useLinkNavigation } from './deepLinks';
import { ErrorBoundary } from './ErrorBoundary';
import { createRouteRegistry, RouteRegistryContext, useRouteRegistry } from './registry';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator();

function getInitialState(account: Account | null): InitialState {
  if (!account) {
    return { routes: [{ name: 'SignIn' }] };
  }
  return {
    routes: [
      { name: 'Tabs' },
      ...(hasIncompleteProfile(account) ? [{ name: 'ProfileWizard' }] : []),
    ],
  };
}

export function AppNavigator() {
  const account = useContext(AccountContext);
  const role = account?.member.role ?? null;
  const registry = useMemo(() => createRouteRegistry(areas, role), [role]);
  const theme = useNavigationTheme();
  const [isReady, setIsReady] = useState(false);

  return (
    <RouteRegistryContext.Provider value={registry}>
      <NavigationContainer
        theme={theme}
        initialState={getInitialState(account)}
        documentTitle={{ enabled: false }}
        onReady={() => setIsReady(true)}
      >
        <OverlayProvider>
          <Stack.Navigator
            screenOptions={{ headerShown: false }}
            screenLayout={({ children, navigation }) => (
              <ErrorBoundary
                onLeave={navigation.canGoBack() ? () => navigation.goBack() : undefined}
              >
                {children}
              </ErrorBoundary>
            )}
          >
            {account && <Stack.Screen name="Tabs" component={TabNavigator} />}
            {registry.screens.map(([name, { component, options }]) => (
              <Stack.Screen key={name} name={name} component={component} options={options} />
            ))}
          </Stack.Navigator>
          {isReady && <Services />}
        </OverlayProvider>
      </NavigationContainer>
    </RouteRegistryContext.Provider>
  );
}

/** Mounted once the navigator is ready, so that a service can navigate from its first effect. */
function Services() {
  const registry = useRouteRegistry();
  useLinkNavigation(registry);
  return registry.services.map((Service, index) => <Service key={index} />);
}
