import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const FONT_FILES = { Inter_500Medium, Inter_700Bold };
