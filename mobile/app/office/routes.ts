import { BlankScreen } from '@/navigation/BlankScreen';
import type { Routes } from '@/navigation/route';

export type OfficeParams = {
  Partners: undefined;
  Reports: undefined;
  Transfer: undefined;
};

export const officeRoutes: Routes<OfficeParams> = {
  Partners: { screen: BlankScreen, path: 'partners', tab: 'More', access: 'staff' },
  Reports: { screen: BlankScreen, path: 'reports', tab: 'More', access: 'staff' },
  Transfer: { screen: BlankScreen, path: 'transfer', tab: 'More', access: 'admin' },
};
