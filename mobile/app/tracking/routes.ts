import { BlankScreen } from '@/navigation/BlankScreen';
import type { Routes } from '@/navigation/route';

export type TrackingParams = {
  PublicTrack: { number?: string } | undefined;
  Board: undefined;
};

export const trackingRoutes: Routes<TrackingParams> = {
  PublicTrack: {
    screen: BlankScreen,
    path: 'track/:number?',
    tab: 'More',
    access: 'public',
  },
  Board: { screen: BlankScreen, path: 'board', tab: 'Trips', access: 'staff' },
};
