import '@/ui/global.css';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { Palette } from '@/ui/theme';
import { useFontsSettled } from './fonts';

export function RootLayout(): ReactElement | null {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  if (!useFontsSettled()) return null;
  return (
    <Palette name={scheme} className="flex-1">
      <Stack screenOptions={{ headerShown: false }} />
    </Palette>
  );
}
