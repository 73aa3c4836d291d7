import type { Routes } from '@/navigation/route';
import { SyncScreen } from './SyncScreen';

export type SyncParams = {
  Sync: undefined;
};

export const syncRoutes: Routes<SyncParams> = {
  Sync: { getScreen: () => SyncScreen, path: 'sync', tab: 'More', access: 'member' },
};
