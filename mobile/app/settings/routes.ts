import type { Routes } from '@/navigation/route';
import { BranchesScreen } from './BranchesScreen';
import { CustomFieldsScreen } from './CustomFieldsScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { SettingsScreen } from './SettingsScreen';
import { StaffScreen } from './StaffScreen';

export type SettingsParams = {
  Settings: undefined;
  Branches: undefined;
  Staff: undefined;
  CustomFields: undefined;
  NotificationSettings: undefined;
};

const forAdmins = { tab: 'More', access: 'admin' } as const;

export const settingsRoutes: Routes<SettingsParams> = {
  Settings: { ...forAdmins, getScreen: () => SettingsScreen, path: 'settings' },
  Branches: { ...forAdmins, getScreen: () => BranchesScreen, path: 'settings/branches' },
  Staff: { ...forAdmins, getScreen: () => StaffScreen, path: 'settings/staff' },
  CustomFields: {
    ...forAdmins,
    getScreen: () => CustomFieldsScreen,
    path: 'settings/fields',
  },
  NotificationSettings: {
    ...forAdmins,
    getScreen: () => NotificationSettingsScreen,
    path: 'settings/notifications',
  },
};
