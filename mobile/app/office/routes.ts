import type { Routes } from '@/navigation/route';
import {
  ImportBookingsScreen,
  ImportPartiesScreen,
  ImportRatesScreen,
} from './ImportScreen';
import { PartnersScreen } from './PartnersScreen';
import { ReportsScreen } from './ReportsScreen';
import { TransferScreen } from './TransferScreen';
import { UnknownDocketsScreen } from './UnknownDocketsScreen';

export type OfficeParams = {
  Partners: undefined;
  UnknownDockets: undefined;
  Reports: undefined;
  Transfer: undefined;
  ImportParties: undefined;
  ImportBookings: undefined;
  ImportRates: undefined;
};

const forStaff = { tab: 'More', access: 'staff' } as const;
const forAdmins = { tab: 'More', access: 'admin' } as const;

export const officeRoutes: Routes<OfficeParams> = {
  Partners: { getScreen: () => PartnersScreen, path: 'partners', ...forStaff },
  UnknownDockets: {
    getScreen: () => UnknownDocketsScreen,
    path: 'partners/unknown-dockets',
    ...forAdmins,
  },
  Reports: { getScreen: () => ReportsScreen, path: 'reports', ...forStaff },
  Transfer: { getScreen: () => TransferScreen, path: 'transfer', ...forAdmins },
  ImportParties: {
    getScreen: () => ImportPartiesScreen,
    path: 'transfer/parties',
    ...forAdmins,
  },
  ImportBookings: {
    getScreen: () => ImportBookingsScreen,
    path: 'transfer/bookings',
    ...forAdmins,
  },
  ImportRates: {
    getScreen: () => ImportRatesScreen,
    path: 'transfer/rates',
    ...forAdmins,
  },
};
