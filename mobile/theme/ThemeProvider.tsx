import { TamaguiProvider, Theme } from '@tamagui/core';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { paintWindow } from '@/platform/window-colours';
import { tamaguiConfig } from '@/tamagui.config';
import { useAppearance, useScheme } from './appearance';

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const scheme = useScheme();
  const followsSystem = useAppearance(({ appearance }) => appearance === 'system');
  useEffect(() => paintWindow(scheme, followsSystem), [scheme, followsSystem]);
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Theme name={scheme}>{children}</Theme>
    </TamaguiProvider>
  );
}
