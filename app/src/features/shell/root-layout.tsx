import '@/ui/global.css';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { prepareOfflineStart } from '@/platform/offline-start';
import { Palette } from '@/ui/theme';
import { useFontsSettled } from './fonts';

export function RootLayout(): ReactElement | null {
  const dark = useColorScheme() === 'dark';
  useEffect(() => prepareOfflineStart(), []);
  if (!useFontsSettled()) return null;
  return (
    <ThemeProvider value={dark ? DarkTheme : DefaultTheme}>
      <Palette name={dark ? 'dark' : 'light'} className="flex-1 bg-ground">
        <StatusBar style="auto" />
        <Stack screenOptions={{ headerShown: false }} />
      </Palette>
    </ThemeProvider>
  );
}
