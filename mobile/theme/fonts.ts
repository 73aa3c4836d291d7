import { Platform } from 'react-native';

// A browser draws with its own font until Inter arrives, and for Indian scripts.
const FALLBACK = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

export const FONTS = {
  medium: `Inter_500Medium${FALLBACK}`,
  bold: `Inter_700Bold${FALLBACK}`,
};
