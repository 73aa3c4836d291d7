import AsyncStorage from '@react-native-async-storage/async-storage';
import { useColorScheme } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { PALETTES, type Palette, type Scheme } from './palette';

export type Appearance = Scheme | 'system';

export const useAppearance = create<{ appearance: Appearance }>()(
  persist((): { appearance: Appearance } => ({ appearance: 'dark' }), {
    name: 'appearance',
    storage: createJSONStorage(() => AsyncStorage),
  })
);

export function chooseAppearance(appearance: Appearance): void {
  useAppearance.setState({ appearance });
}

export function useScheme(): Scheme {
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  const { appearance } = useAppearance();
  return appearance === 'system' ? system : appearance;
}

/** Plain colour values, for SVG and for components that know nothing of Tamagui. */
export function usePalette(): Palette {
  return PALETTES[useScheme()];
}
