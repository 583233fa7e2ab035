import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { useToast } from '@/components/ui';
import { useColors } from '@/theme';

export function ThemedContainer({ children }: PropsWithChildren): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const { primary, background, surface, text, border, danger } = useColors();
  const { dismissError } = useToast();
  const theme: Theme = {
    dark: isDark,
    colors: { primary, background, card: surface, text, border, notification: danger },
    fonts: DefaultTheme.fonts,
  };
  return (
    <NavigationContainer theme={theme} onStateChange={dismissError}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </NavigationContainer>
  );
}
