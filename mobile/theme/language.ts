import { isStaff } from '@lorrybook/domain/company/roles';
import {
  LANGUAGE_NAMES,
  type Language,
  speak,
} from '@lorrybook/domain/language/translate';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useSession } from '@/api/session-store';

const useChoice = create<{ chosen?: Language }>()(
  persist(() => ({}), {
    name: 'language',
    storage: createJSONStorage(() => AsyncStorage),
  })
);

export function chooseLanguage(chosen: Language): void {
  useChoice.setState({ chosen });
}

const DEVICE_LANGUAGE = getLocales()
  .map(({ languageCode }) => languageCode)
  .find((code): code is Language => code !== null && code in LANGUAGE_NAMES);

/** The office's screens are only in English, so staff get another language by choice alone. */
function wantedLanguage(): Language {
  const role = useSession.getState().me?.member?.role;
  const usual = role && isStaff(role) ? undefined : DEVICE_LANGUAGE;
  return useChoice.getState().chosen ?? usual ?? 'en';
}

/** What is keyed by this is drawn again when the language changes. */
export const useLanguage = create<Language>(() => 'en');

function followLanguage(): void {
  const language = wantedLanguage();
  if (language === useLanguage.getState()) return;
  speak(language);
  useLanguage.setState(language);
}

followLanguage();
useChoice.subscribe(followLanguage);
useSession.subscribe(followLanguage);
