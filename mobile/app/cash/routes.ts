import type { Routes } from '@/navigation/route';
import { DayBookScreen } from './DayBookScreen';
import { DriversCashScreen } from './DriversCashScreen';
import { TripCashScreen } from './TripCashScreen';

export type CashParams = {
  DayBook: undefined;
  DriversCash: undefined;
  TripCash: { id: string; memberId?: string };
};

export const cashRoutes: Routes<CashParams> = {
  DayBook: {
    getScreen: () => DayBookScreen,
    path: 'day-book',
    tab: 'More',
    access: 'staff',
  },
  DriversCash: {
    getScreen: () => DriversCashScreen,
    path: 'driver-cash',
    tab: 'More',
    access: 'staff',
  },
  TripCash: {
    getScreen: () => TripCashScreen,
    path: 'trips/:id/cash',
    tab: 'Trips',
    access: 'member',
  },
};
