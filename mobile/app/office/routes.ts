import type { Routes } from '@/navigation/route';
import { ImportBookingsScreen, ImportPartiesScreen } from './ImportScreen';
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
};

const forStaff = { tab: 'More', access: 'staff' } as const;
const forAdmins = { tab: 'More', access: 'admin' } as const;

export const officeRoutes: Routes<OfficeParams> = {
  Partners: { screen: PartnersScreen, path: 'partners', ...forStaff },
  UnknownDockets: {
    screen: UnknownDocketsScreen,
    path: 'partners/unknown-dockets',
    ...forAdmins,
  },
  Reports: { screen: ReportsScreen, path: 'reports', ...forStaff },
  Transfer: { screen: TransferScreen, path: 'transfer', ...forAdmins },
  ImportParties: { screen: ImportPartiesScreen, path: 'transfer/parties', ...forAdmins },
  ImportBookings: {
    screen: ImportBookingsScreen,
    path: 'transfer/bookings',
    ...forAdmins,
  },
};
