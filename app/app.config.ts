import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Lineup Optimizer',
  slug: 'lineup-optimizer',
  scheme: 'lineup',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: ['expo-router'],
};

export default config;
