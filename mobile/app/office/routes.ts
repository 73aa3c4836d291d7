import { BlankScreen } from '@/navigation/BlankScreen';
import type { Routes } from '@/navigation/route';
import { PartnersScreen } from './PartnersScreen';
import { UnknownDocketsScreen } from './UnknownDocketsScreen';

export type OfficeParams = {
  Partners: undefined;
  UnknownDockets: undefined;
  Reports: undefined;
  Transfer: undefined;
};

export const officeRoutes: Routes<OfficeParams> = {
  Partners: { screen: PartnersScreen, path: 'partners', tab: 'More', access: 'staff' },
  UnknownDockets: {
    screen: UnknownDocketsScreen,
    path: 'partners/unknown-dockets',
    tab: 'More',
    access: 'admin',
  },
  Reports: { screen: BlankScreen, path: 'reports', tab: 'More', access: 'staff' },
  Transfer: { screen: BlankScreen, path: 'transfer', tab: 'More', access: 'admin' },
};
