import { withNoticeWorded } from '@lorrybook/domain/messages/notices';
import type { PushChannel } from '@lorrybook/domain/notifications/push-channel';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { storeDeviceToken } from '@/actions/notifications';
import { onReconnect } from '@/api/connection';
import { askForAlerts, clearAlerts, raiseAlert } from '@/platform/alerts';

export const usePushes = create<{ refused: boolean }>(() => ({ refused: false }));

let registerAgain: (() => Promise<void>) | undefined;

/** Registers this device and raises what the channel delivers, until it is stopped. */
export function startPushes(channel: PushChannel): () => void {
  let running = true;
  let storedToken: string | undefined;
  let stopListening: (() => void) | undefined;

  const register = async (): Promise<void> => {
    const token = await channel.register().catch(() => null);
    if (!running) return;
    usePushes.setState({ refused: token === null });
    if (token === null || token === storedToken) return;
    stopListening ??= channel.onMessage(
      (message) => void raiseAlert(withNoticeWorded(message))
    );
    try {
      await storeDeviceToken(token);
      storedToken = token;
    } catch {
      // Offline. The next reconnection registers again.
    }
  };

  registerAgain = register;
  void register();
  const stopWatching = onReconnect(register);
  // The user may come back from the system's settings with notifications turned on.
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') void register();
  });
  return () => {
    running = false;
    appState.remove();
    stopWatching();
    stopListening?.();
    void clearAlerts();
  };
}

export async function turnOnPushes(): Promise<void> {
  await askForAlerts();
  await registerAgain?.();
}
