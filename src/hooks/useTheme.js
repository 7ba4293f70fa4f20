import { useContext } from 'react';
import { ThemeContext } from '../context/ThemeContext';

export function useTheme() {
  return useContext(ThemeContext);
}

/** Resolves a theme token name; a colour value passes through. */
export function useColor(color) {
  return useTheme()[color] ?? color;
}
