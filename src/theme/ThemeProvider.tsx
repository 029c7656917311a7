import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME, ThemeContext } from './useTheme';

/** Follows the system's light or dark appearance. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
