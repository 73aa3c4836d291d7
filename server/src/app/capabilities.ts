import { authRoutes } from '../account/routes';
import { accountantRoutes } from '../accountant/routes';
import { bookingRoutes } from '../bookings/routes';
import { cashRoutes } from '../cash/routes';
import { companyRoutes } from '../company/routes';
import { counterRoutes } from '../counter/routes';
import { customerRoutes } from '../customers/routes';
import { godownRoutes } from '../godown/routes';
import { hireRoutes } from '../hire/routes';
import type { Router } from '../http/router';
import { serviceRoutes } from '../http/service-routes';
import { invoiceRoutes } from '../invoices/routes';
import { liveRoutes } from '../live/routes';
import { notificationRoutes } from '../notifications/routes';
import { partyRoutes } from '../parties/routes';
import { partnerRoutes } from '../partners/routes';
import { podRoutes } from '../pods/routes';
import { rateRoutes } from '../rates/routes';
import { reportRoutes } from '../reports/routes';
import { trackingRoutes } from '../tracking/routes';
import { transferRoutes } from '../transfer/routes';
import { tripRoutes } from '../trips/routes';
import { vehicleRoutes } from '../vehicles/routes';
import { bookingStepRoutes } from '../workflows/booking-routes';
import { deliveryRoutes } from '../workflows/delivery-routes';
import { memberStepRoutes } from '../workflows/member-routes';
import { tripStepRoutes } from '../workflows/trip-routes';

export const CAPABILITIES: ((router: Router) => void | Promise<void>)[] = [
  serviceRoutes,
  authRoutes,
  companyRoutes,
  partyRoutes,
  bookingRoutes,
  rateRoutes,
  vehicleRoutes,
  tripRoutes,
  hireRoutes,
  godownRoutes,
  counterRoutes,
  podRoutes,
  trackingRoutes,
  liveRoutes,
  invoiceRoutes,
  cashRoutes,
  partnerRoutes,
  memberStepRoutes,
  bookingStepRoutes,
  tripStepRoutes,
  deliveryRoutes,
  reportRoutes,
  customerRoutes,
  accountantRoutes,
  transferRoutes,
  notificationRoutes,
];
