import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Platform } from 'react-native';

export const FONT_FILES = { Inter_500Medium, Inter_700Bold };

// A browser draws with its own font until Inter arrives, and for Indian scripts.
const FALLBACK = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

export const FONTS = {
  medium: `Inter_500Medium${FALLBACK}`,
  bold: `Inter_700Bold${FALLBACK}`,
};
