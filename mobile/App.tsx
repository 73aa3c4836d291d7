import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DataProvider } from '@/api/DataProvider';
import { useSession } from '@/api/session';
import { CrashBoundary } from '@/components/account/CrashBoundary';
import { Overlays } from '@/components/kit/Overlays';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { useBackgroundSync } from '@/features/sync/useBackgroundSync';
import { Navigator } from '@/navigation/Navigator';
import { FONT_FILES } from '@/theme/fonts';
import { ThemeProvider } from '@/theme/ThemeProvider';

export function App(): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  if (!fontsLoaded && !fontError && Platform.OS !== 'web') return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <CrashBoundary>
              <DataProvider>
                <Screens />
              </DataProvider>
            </CrashBoundary>
            <Overlays />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Screens(): ReactNode {
  const { me } = useSession();
  useBackgroundSync(me?.member?.id);
  return (
    <Navigator
      key={me?.member?.role ?? me?.user.id}
      me={me}
      banner={me?.member && <SyncBanner />}
    />
  );
}
