import type { Routes } from '@/navigation/route';
import { DeliverScreen } from './DeliverScreen';
import { NewTripScreen } from './NewTripScreen';
import { TripDetailScreen } from './TripDetailScreen';
import { TripsScreen } from './TripsScreen';
import { VehiclesScreen } from './VehiclesScreen';

export type TripParams = {
  Trips: undefined;
  Vehicles: undefined;
  TripForm:
    | { consignmentIds?: string[]; fromTripId?: string; branchId?: string }
    | undefined;
  TripDetail: { id: string };
  Deliver: { consignmentId: string; tripId?: string; queuedId?: string };
};

export const tripRoutes: Routes<TripParams> = {
  Trips: { getScreen: () => TripsScreen, path: 'trips', tab: 'Trips', access: 'member' },
  Vehicles: {
    getScreen: () => VehiclesScreen,
    path: 'vehicles',
    tab: 'More',
    access: 'staff',
  },
  TripForm: {
    getScreen: () => NewTripScreen,
    path: 'trips/new',
    tab: 'Trips',
    access: 'staff',
  },
  TripDetail: {
    getScreen: () => TripDetailScreen,
    path: 'trips/:id',
    tab: 'Trips',
    access: 'member',
  },
  Deliver: {
    getScreen: () => DeliverScreen,
    path: 'deliver/:consignmentId',
    tab: 'Trips',
    access: 'member',
  },
};
