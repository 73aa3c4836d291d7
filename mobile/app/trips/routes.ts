import type { Routes } from '@/navigation/route';
import { DeliverScreen } from './DeliverScreen';
import { NewTripScreen } from './NewTripScreen';
import { TripDetailScreen } from './TripDetailScreen';
import { TripsScreen } from './TripsScreen';

export type TripParams = {
  Trips: undefined;
  TripForm: { consignmentIds?: string[]; fromTripId?: string } | undefined;
  TripDetail: { id: string };
  Deliver: { consignmentId: string; tripId?: string; queuedId?: string };
};

export const tripRoutes: Routes<TripParams> = {
  Trips: { screen: TripsScreen, path: 'trips', tab: 'Trips', access: 'member' },
  TripForm: { screen: NewTripScreen, path: 'trips/new', tab: 'Trips', access: 'staff' },
  TripDetail: {
    screen: TripDetailScreen,
    path: 'trips/:id',
    tab: 'Trips',
    access: 'member',
  },
  Deliver: {
    screen: DeliverScreen,
    path: 'deliver/:consignmentId',
    tab: 'Trips',
    access: 'member',
  },
};
