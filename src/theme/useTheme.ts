import { useColorScheme } from 'react-native';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

export type Theme = { colors: Colors; isDark: boolean };

const LIGHT_THEME: Theme = { colors: LIGHT_COLORS, isDark: false };
const DARK_THEME: Theme = { colors: DARK_COLORS, isDark: true };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
