import type { SuccessionKind } from '@lorrybook/domain/bookings/succession';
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
  BookingForm:
    | {
        editId?: string;
        copyId?: string;
        queuedId?: string;
        kind?: SuccessionKind;
        reason?: string;
      }
    | undefined;
  BookingDetail: { id: string };
  Scan: { tripId?: string } | undefined;
  Parties: { queuedId?: string } | undefined;
  Party: { id: string };
  RateCard: undefined;
};

export const bookingRoutes: Routes<BookingParams> = {
  Bookings: {
    getScreen: () => BookingsScreen,
    path: 'bookings',
    tab: 'Bookings',
    access: 'staff',
  },
  BookingForm: {
    getScreen: () => BookingFormScreen,
    path: 'bookings/new',
    tab: 'Bookings',
    access: 'staff',
  },
  BookingDetail: {
    getScreen: () => BookingDetailScreen,
    path: 'bookings/:id',
    tab: 'Bookings',
    access: 'staff',
  },
  Scan: { getScreen: () => ScanScreen, path: 'scan', tab: 'Bookings', access: 'staff' },
  Parties: {
    getScreen: () => PartiesScreen,
    path: 'parties',
    tab: 'More',
    access: 'staff',
  },
  Party: {
    getScreen: () => PartyScreen,
    path: 'parties/:id',
    tab: 'More',
    access: 'staff',
  },
  RateCard: {
    getScreen: () => RateCardScreen,
    path: 'settings/rates',
    tab: 'More',
    access: 'admin',
  },
};
