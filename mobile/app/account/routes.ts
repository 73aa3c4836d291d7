import type { Routes } from '@/navigation/route';
import { CompanySetupScreen } from './CompanySetupScreen';
import { DriverCodeScreen } from './DriverCodeScreen';
import { DriverLinkScreen } from './DriverLinkScreen';
import { InboxScreen } from './InboxScreen';
import { MoreScreen } from './MoreScreen';
import { ProfileScreen } from './ProfileScreen';
import { WelcomeScreen } from './WelcomeScreen';

export type AccountParams = {
  Welcome: undefined;
  DriverCode: { code?: string } | undefined;
  DriverLink: { token: string };
  CompanySetup: undefined;
  More: undefined;
  Profile: undefined;
  Inbox: undefined;
};

export const accountRoutes: Routes<AccountParams> = {
  Welcome: { getScreen: () => WelcomeScreen, path: 'welcome', access: 'signedOut' },
  DriverCode: {
    getScreen: () => DriverCodeScreen,
    path: 'code/:code?',
    access: 'signedOut',
  },
  DriverLink: {
    getScreen: () => DriverLinkScreen,
    path: 'drive/:token',
    access: 'public',
  },
  CompanySetup: {
    getScreen: () => CompanySetupScreen,
    path: 'setup',
    access: 'noCompany',
  },
  More: { getScreen: () => MoreScreen, path: 'more', tab: 'More', access: 'staff' },
  Profile: {
    getScreen: () => ProfileScreen,
    path: 'profile',
    tab: 'More',
    access: 'member',
  },
  Inbox: { getScreen: () => InboxScreen, path: 'inbox', tab: 'More', access: 'member' },
};
