import type { Routes } from '@/navigation/route';
import { SyncScreen } from './SyncScreen';

export type SyncParams = {
  Sync: undefined;
};

export const syncRoutes: Routes<SyncParams> = {
  Sync: { screen: SyncScreen, path: 'sync', tab: 'More', access: 'member' },
};
