import { faultText } from '@lorrybook/domain/language/translate';
import type { PushMessage } from '@lorrybook/domain/notifications/calls';
import { toast } from 'burnt';

const SUPPORTED = 'Notification' in window;
const tapListeners = new Set<(message: PushMessage) => void>();
const showing = new Set<Notification>();

/** A browser asks only in answer to a click, so this never does. */
export async function alertsAllowed(): Promise<boolean> {
  return SUPPORTED && Notification.permission === 'granted';
}

export async function askForAlerts(): Promise<void> {
  if (!SUPPORTED) throw new Error(faultText('This browser cannot show notifications.'));
  if ((await Notification.requestPermission()) === 'denied') {
    throw new Error(
      faultText("Allow notifications in this site's settings, beside the address.")
    );
  }
}

export async function raiseAlert(message: PushMessage): Promise<void> {
  const { id, title, body } = message;
  try {
    // With the same tag, several open tabs show it once.
    const alert = new Notification(title, { body, tag: id });
    showing.add(alert);
    alert.onclose = () => showing.delete(alert);
    alert.onclick = () => {
      window.focus();
      alert.close();
      for (const listener of tapListeners) listener(message);
    };
  } catch {
    // Browsers on Android refuse a notification that a page raises itself.
    toast({ title, message: body, preset: 'none' });
  }
}

export function onAlertTap(listener: (message: PushMessage) => void): () => void {
  tapListeners.add(listener);
  return () => tapListeners.delete(listener);
}

export async function clearAlerts(): Promise<void> {
  for (const alert of showing) alert.close();
}
