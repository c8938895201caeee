import { createContext } from 'react';
import { lightTheme, type Theme } from '../constants/theme';

export const ThemeContext = createContext<Theme>(lightTheme);
