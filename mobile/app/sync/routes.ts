import { BlankScreen } from '@/navigation/BlankScreen';
import type { Routes } from '@/navigation/route';

export type SyncParams = {
  Sync: undefined;
};

export const syncRoutes: Routes<SyncParams> = {
  Sync: { screen: BlankScreen, path: 'sync', tab: 'More', access: 'member' },
};
