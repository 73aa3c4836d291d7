import { CircleUser } from '@icons/CircleUser';
import { LayoutGrid } from '@icons/LayoutGrid';
import { Package } from '@icons/Package';
import { ReceiptIndianRupee } from '@icons/ReceiptIndianRupee';
import { Truck } from '@icons/Truck';
import type { Icon } from '@/components/kit';
import type { TabName } from './route';

export const TAB_ICONS: Record<TabName, Icon> = {
  Bookings: Package,
  Trips: Truck,
  Invoices: ReceiptIndianRupee,
  More: LayoutGrid,
  Profile: CircleUser,
};

export interface TabsProps {
  tabs: readonly TabName[];
  lit: string;
  onOpen: (tab: TabName) => void;
}
