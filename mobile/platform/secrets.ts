import * as SecureStore from 'expo-secure-store';
import { promptly } from './promptly';

// The location task needs the tokens while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readSecret(key: string): Promise<string | null> {
  return promptly(SecureStore.getItemAsync(key, OPTIONS));
}

export function writeSecret(key: string, value: string | null): Promise<void> {
  return promptly(
    value === null
      ? SecureStore.deleteItemAsync(key, OPTIONS)
      : SecureStore.setItemAsync(key, value, OPTIONS)
  );
}
