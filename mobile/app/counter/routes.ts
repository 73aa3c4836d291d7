import type { Routes } from '@/navigation/route';
import { CallListScreen } from './CallListScreen';
import { CounterDeliveryScreen } from './CounterDeliveryScreen';

export type CounterParams = {
  CallList: { branchId: string };
  CounterDelivery: { branchId: string; consigneeId: string };
};

export const counterRoutes: Routes<CounterParams> = {
  CallList: {
    getScreen: () => CallListScreen,
    path: 'counter/:branchId',
    tab: 'Bookings',
    access: 'staff',
  },
  CounterDelivery: {
    getScreen: () => CounterDeliveryScreen,
    path: 'counter/:branchId/:consigneeId',
    tab: 'Bookings',
    access: 'staff',
  },
};
