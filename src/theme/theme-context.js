import { createContext, useContext } from 'react';

export const ThemeContext = createContext(null);

/** @returns {{ colorScheme: 'light' | 'dark', colors: Record<string, string> }} */
export function useTheme() {
  return useContext(ThemeContext);
}
