import { createContext } from 'react';
import { LIGHT_THEME } from '../constants/theme';

export const ThemeContext = createContext(LIGHT_THEME);
