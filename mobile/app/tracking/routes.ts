import type { Routes } from '@/navigation/route';
import { BoardScreen } from './BoardScreen';
import { PublicTrackScreen } from './PublicTrackScreen';

export type TrackingParams = {
  PublicTrack: { number?: string } | undefined;
  Board: undefined;
};

export const trackingRoutes: Routes<TrackingParams> = {
  PublicTrack: {
    getScreen: () => PublicTrackScreen,
    path: 'track/:number?',
    tab: 'More',
    access: 'public',
  },
  Board: { getScreen: () => BoardScreen, path: 'board', tab: 'Trips', access: 'staff' },
};
