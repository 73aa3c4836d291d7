import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { watchSystemScheme } from '@/platform/system-scheme';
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

const useSchemes = create<{ system: Scheme; shown: Scheme }>(() => ({
  system: 'dark',
  shown: 'dark',
}));

function showScheme(system: Scheme): void {
  const { appearance } = useAppearance.getState();
  useSchemes.setState({ system, shown: appearance === 'system' ? system : appearance });
}

watchSystemScheme(showScheme);
useAppearance.subscribe(() => showScheme(useSchemes.getState().system));

const shownOf = ({ shown }: { shown: Scheme }): Scheme => shown;

export function useScheme(): Scheme {
  return useSchemes(shownOf);
}

/** Plain colour values, for SVG and for components that know nothing of Tamagui. */
export function usePalette(): Palette {
  return PALETTES[useScheme()];
}
