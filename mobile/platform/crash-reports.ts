import type * as Crashlytics from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';

// The package throws on loading unless its native half was linked, which needs Firebase's files.
const sdk: typeof Crashlytics | null = TurboModuleRegistry.get(
  'NativeRNFBTurboCrashlytics'
)
  ? require('@react-native-firebase/crashlytics')
  : null;

// Asking for it also makes it catch every uncaught error from here on.
const crashlytics = sdk?.getCrashlytics();

/** The member's id is all that a report says about its user. */
export function nameCrashReports(memberId: string | undefined): void {
  if (crashlytics) void sdk?.setUserId(crashlytics, memberId ?? '');
}

export function reportCrash(error: Error): void {
  if (crashlytics) sdk?.recordError(crashlytics, error);
}
