import { Platform } from 'react-native';

/** Where the server is. It serves the web app itself, so there it is the page's origin. */
export const API_URL: string =
  Platform.OS === 'web'
    ? window.location.origin
    : (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/$/, '');
