import type { Routes } from '@/navigation/route';
import { GodownScreen } from './GodownScreen';
import { UnloadScreen } from './UnloadScreen';

export type GodownParams = {
  Godown: { branchId?: string } | undefined;
  Unload: { tripId: string; branchId?: string; consignmentId?: string; recount?: 'true' };
};

export const godownRoutes: Routes<GodownParams> = {
  Godown: {
    getScreen: () => GodownScreen,
    path: 'godown',
    tab: 'Bookings',
    access: 'staff',
  },
  Unload: {
    getScreen: () => UnloadScreen,
    path: 'unload/:tripId',
    tab: 'Trips',
    access: 'member',
  },
};
