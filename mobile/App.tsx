import { useFonts } from 'expo-font';
import { type ReactNode, useEffect } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DataProvider, useData } from '@/api/DataProvider';
import { useSession } from '@/api/session';
import { CrashBoundary } from '@/components/account/CrashBoundary';
import { JoinedNotice } from '@/components/account/JoinedNotice';
import { RetryToast } from '@/components/kit/RetryToast';
import { ActionSheetHost } from '@/components/kit/sheet/action-sheet';
import { ToastHost } from '@/components/kit/ToastHost';
import { Pushes } from '@/components/notifications/Pushes';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { LiveUpdates } from '@/components/tracking/LiveUpdates';
import { OwnTripsKeeper } from '@/components/trips/OwnTripsKeeper';
import { livePushChannel } from '@/features/notifications/live-channel';
import { useBackgroundSync } from '@/features/sync/useBackgroundSync';
import { Navigator } from '@/navigation/Navigator';
import { nameCrashReports } from '@/platform/crash-reports';
import { KeyboardProvider } from '@/platform/keyboard';
import { FONT_FILES } from '@/theme/font-files';
import { ThemeProvider } from '@/theme/ThemeProvider';

export function App(): ReactNode {
  // Storage is read while the fonts load.
  const dataReady = useData();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  if (!fontsLoaded && !fontError && Platform.OS !== 'web') return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <CrashBoundary>
              <DataProvider>{dataReady && <Screens />}</DataProvider>
            </CrashBoundary>
            <ActionSheetHost />
            <RetryToast />
            <ToastHost />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Screens(): ReactNode {
  const { me } = useSession();
  const memberId = me?.member?.id;
  useBackgroundSync(memberId);
  useEffect(() => nameCrashReports(memberId), [memberId]);
  return (
    <Navigator
      key={me?.member?.role ?? me?.user.id}
      me={me}
      banner={
        me?.member && (
          <>
            <JoinedNotice />
            <SyncBanner />
          </>
        )
      }
    >
      {me?.member && <LiveUpdates />}
      {me?.member && <OwnTripsKeeper />}
      {me?.member && !me.member.linkTripId && <Pushes channel={livePushChannel} />}
    </Navigator>
  );
}
