import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

/** In a browser it opens a new tab, so that the app stays as it is. */
export async function openLink(url: string): Promise<void> {
  if (Platform.OS === 'web') window.open(url, '_blank', 'noopener');
  else await openURL(url);
}

export async function callPhone(phone: string): Promise<void> {
  await openURL(`tel:+91${phone}`);
}

export function openWhatsApp(phone: string, message: string): Promise<void> {
  return openLink(`https://wa.me/91${phone}?text=${encodeURIComponent(message)}`);
}
