import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '@/theme/ThemeContext';

/** Applies the appearance setting to the theme, the status bar and the system's own views. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const appearance = useAppSelector((state) => state.settings.appearance);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  useEffect(() => {
    services.setSystemAppearance(appearance);
  }, [appearance, services]);

  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
