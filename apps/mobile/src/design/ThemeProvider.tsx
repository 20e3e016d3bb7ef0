import { createContext, useContext, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { palettes, type Colors } from './tokens';

export type ThemePreference = 'system' | 'dark' | 'light';

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

const darkTheme: Theme = { colors: palettes.dark, isDark: true };
const lightTheme: Theme = { colors: palettes.light, isDark: false };
const ThemeContext = createContext(darkTheme);

interface ThemeProviderProps {
  preference?: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference = 'system', children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Renders `children` in the dark theme whatever the preference, as a photo viewer needs. */
export function DarkTheme({ children }: { children: ReactNode }) {
  return <ThemeContext value={darkTheme}>{children}</ThemeContext>;
}
