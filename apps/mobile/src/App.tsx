import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { setApiUrl } from '@/api/http';
import { ThemeProvider, useTheme } from '@/design';
import { installValidationMessages } from '@/forms/validationMessages';
import { NativeProvider, type NativeModules } from '@/native';
import { AppNavigator } from '@/navigation/AppNavigator';
import { useIncomingLinks } from '@/navigation/deepLinks';
import { ErrorBoundary } from '@/navigation/ErrorBoundary';
import { usePreferences } from '@/state';
import { AccountProvider } from '@/state/AccountProvider';
import { useDeviceState } from '@/state/useDeviceState';

installValidationMessages();

export interface AppProps {
  native: NativeModules;
  /** The server's address, without a trailing slash. */
  apiUrl: string;
}

export function App({ native, apiUrl }: AppProps) {
  useEffect(() => setApiUrl(apiUrl), [apiUrl]);
  useIncomingLinks(native.links);
  const isRestored = useDeviceState(native);
  const themePreference = usePreferences(preferences => preferences.themePreference);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <NativeProvider native={native}>
            <ThemeProvider preference={themePreference}>
              <Backdrop>
                <ErrorBoundary>
                  {isRestored && (
                    <AccountProvider>
                      <AppNavigator />
                    </AccountProvider>
                  )}
                </ErrorBoundary>
              </Backdrop>
            </ThemeProvider>
          </NativeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Backdrop({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  return <View style={[styles.root, { backgroundColor: colors.background }]}>{children}</View>;
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
