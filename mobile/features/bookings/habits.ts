import type { FreightTerms } from '@lorrybook/domain/bookings/terms';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** How a member made their last booking on this device. */
interface Habits {
  freightTerms: FreightTerms;
  /** It was printed as it was saved. */
  prints: boolean;
}

const AT_FIRST: Habits = { freightTerms: 'to_be_billed', prints: false };

const useHabits = create<Record<string, Habits>>()(
  persist(() => ({}), {
    name: 'booking-habits',
    storage: createJSONStorage(() => AsyncStorage),
  })
);

export function habitsOf(memberId: string): Habits {
  return useHabits.getState()[memberId] ?? AT_FIRST;
}

export function keepHabits(memberId: string, habits: Habits): void {
  useHabits.setState({ [memberId]: habits });
}
