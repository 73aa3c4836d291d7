import { accountRoutes } from '@/app/account/routes';
import { bookingRoutes } from '@/app/bookings/routes';
import { cashRoutes } from '@/app/cash/routes';
import { counterRoutes } from '@/app/counter/routes';
import { godownRoutes } from '@/app/godown/routes';
import { hireRoutes } from '@/app/hire/routes';
import { invoiceRoutes } from '@/app/invoices/routes';
import { officeRoutes } from '@/app/office/routes';
import { settingsRoutes } from '@/app/settings/routes';
import { syncRoutes } from '@/app/sync/routes';
import { trackingRoutes } from '@/app/tracking/routes';
import { tripRoutes } from '@/app/trips/routes';
import type { ScreenParams } from './params';
import type { Routes } from './route';

export const ROUTES: Routes<ScreenParams> = {
  ...bookingRoutes,
  ...tripRoutes,
  ...counterRoutes,
  ...cashRoutes,
  ...godownRoutes,
  ...hireRoutes,
  ...trackingRoutes,
  ...invoiceRoutes,
  ...officeRoutes,
  ...syncRoutes,
  ...accountRoutes,
  ...settingsRoutes,
};
