import { useContext } from 'react';
import { CurrentTheme, type Theme } from './themes';

export const useTheme = (): Theme => useContext(CurrentTheme);
