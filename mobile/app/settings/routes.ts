import { BlankScreen } from '@/navigation/BlankScreen';
import type { Routes } from '@/navigation/route';

export type SettingsParams = {
  Settings: undefined;
};

export const settingsRoutes: Routes<SettingsParams> = {
  Settings: { screen: BlankScreen, path: 'settings', tab: 'More', access: 'admin' },
};
