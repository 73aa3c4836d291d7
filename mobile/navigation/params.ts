import type { AccountParams } from '@/app/account/routes';
import type { BookingParams } from '@/app/bookings/routes';
import type { CashParams } from '@/app/cash/routes';
import type { CounterParams } from '@/app/counter/routes';
import type { GodownParams } from '@/app/godown/routes';
import type { HireParams } from '@/app/hire/routes';
import type { InvoiceParams } from '@/app/invoices/routes';
import type { OfficeParams } from '@/app/office/routes';
import type { SettingsParams } from '@/app/settings/routes';
import type { SyncParams } from '@/app/sync/routes';
import type { TrackingParams } from '@/app/tracking/routes';
import type { TripParams } from '@/app/trips/routes';

export type ScreenParams = BookingParams &
  TripParams &
  CounterParams &
  CashParams &
  GodownParams &
  HireParams &
  TrackingParams &
  InvoiceParams &
  OfficeParams &
  SyncParams &
  AccountParams &
  SettingsParams;

export type ScreenName = keyof ScreenParams;
