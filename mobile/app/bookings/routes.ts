import { BlankScreen } from '@/navigation/BlankScreen';
import type { Routes } from '@/navigation/route';

export type BookingParams = {
  Bookings: undefined;
  BookingForm: { editId?: string; copyId?: string; queuedId?: string } | undefined;
  BookingDetail: { id: string };
  Scan: { tripId?: string } | undefined;
  Parties: undefined;
  RateCard: undefined;
};

export const bookingRoutes: Routes<BookingParams> = {
  Bookings: { screen: BlankScreen, path: 'bookings', tab: 'Bookings', access: 'staff' },
  BookingForm: {
    screen: BlankScreen,
    path: 'bookings/new',
    tab: 'Bookings',
    access: 'staff',
  },
  BookingDetail: {
    screen: BlankScreen,
    path: 'bookings/:id',
    tab: 'Bookings',
    access: 'staff',
  },
  Scan: { screen: BlankScreen, path: 'scan', tab: 'Bookings', access: 'staff' },
  Parties: { screen: BlankScreen, path: 'parties', tab: 'More', access: 'staff' },
  RateCard: { screen: BlankScreen, path: 'settings/rates', tab: 'More', access: 'admin' },
};
