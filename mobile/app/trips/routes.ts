import { BlankScreen } from '@/navigation/BlankScreen';
import type { Routes } from '@/navigation/route';

export type TripParams = {
  Trips: undefined;
  TripForm: { consignmentIds?: string[] } | undefined;
  TripDetail: { id: string };
  Deliver: { consignmentId: string; tripId?: string };
};

export const tripRoutes: Routes<TripParams> = {
  Trips: { screen: BlankScreen, path: 'trips', tab: 'Trips', access: 'member' },
  TripForm: { screen: BlankScreen, path: 'trips/new', tab: 'Trips', access: 'staff' },
  TripDetail: { screen: BlankScreen, path: 'trips/:id', tab: 'Trips', access: 'member' },
  Deliver: {
    screen: BlankScreen,
    path: 'deliver/:consignmentId',
    tab: 'Trips',
    access: 'member',
  },
};
