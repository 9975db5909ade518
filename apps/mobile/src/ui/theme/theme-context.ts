import { createContext, use } from 'react';
import { LIGHT_THEME, type Theme } from './tokens';

export const ThemeContext = createContext<Theme>(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}
