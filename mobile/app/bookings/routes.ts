import type { Routes } from '@/navigation/route';
import { BookingDetailScreen } from './BookingDetailScreen';
import { BookingFormScreen } from './BookingFormScreen';
import { BookingsScreen } from './BookingsScreen';
import { PartiesScreen } from './PartiesScreen';
import { PartyScreen } from './PartyScreen';
import { RateCardScreen } from './RateCardScreen';
import { ScanScreen } from './ScanScreen';

export type BookingParams = {
  Bookings: undefined;
  BookingForm: { editId?: string; copyId?: string; queuedId?: string } | undefined;
  BookingDetail: { id: string };
  Scan: { tripId?: string } | undefined;
  Parties: { queuedId?: string } | undefined;
  Party: { id: string };
  RateCard: undefined;
};

export const bookingRoutes: Routes<BookingParams> = {
  Bookings: {
    screen: BookingsScreen,
    path: 'bookings',
    tab: 'Bookings',
    access: 'staff',
  },
  BookingForm: {
    screen: BookingFormScreen,
    path: 'bookings/new',
    tab: 'Bookings',
    access: 'staff',
  },
  BookingDetail: {
    screen: BookingDetailScreen,
    path: 'bookings/:id',
    tab: 'Bookings',
    access: 'staff',
  },
  Scan: { screen: ScanScreen, path: 'scan', tab: 'Bookings', access: 'staff' },
  Parties: { screen: PartiesScreen, path: 'parties', tab: 'More', access: 'staff' },
  Party: { screen: PartyScreen, path: 'parties/:id', tab: 'More', access: 'staff' },
  RateCard: {
    screen: RateCardScreen,
    path: 'settings/rates',
    tab: 'More',
    access: 'admin',
  },
};
