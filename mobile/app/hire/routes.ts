import type { Routes } from '@/navigation/route';
import { OpenHiresScreen } from './OpenHiresScreen';
import { OwnerStatementScreen } from './OwnerStatementScreen';
import { TripAccountScreen } from './TripAccountScreen';
import { VehicleResultsScreen } from './VehicleResultsScreen';

export type HireParams = {
  TripAccount: { id: string };
  OpenHires: undefined;
  OwnerStatement: { ownerId: string };
  VehicleResults: { from?: string; to?: string };
};

const underMore = { tab: 'More', access: 'staff' } as const;

export const hireRoutes: Routes<HireParams> = {
  TripAccount: {
    getScreen: () => TripAccountScreen,
    path: 'trips/:id/account',
    tab: 'Trips',
    access: 'staff',
  },
  OpenHires: { getScreen: () => OpenHiresScreen, path: 'hires', ...underMore },
  OwnerStatement: {
    getScreen: () => OwnerStatementScreen,
    path: 'hires/:ownerId',
    ...underMore,
  },
  VehicleResults: {
    getScreen: () => VehicleResultsScreen,
    path: 'reports/vehicles',
    ...underMore,
  },
};
