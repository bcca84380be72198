// Each weight comes by its own path, since a package's index would bundle all eighteen.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import Ionicons from '@expo/vector-icons/Ionicons';
import { FONT } from './typeScale';

export const FONT_FILES = {
  [FONT.regular]: Inter_400Regular,
  [FONT.semibold]: Inter_600SemiBold,
  [FONT.bold]: Inter_700Bold,
  [FONT.mono]: JetBrainsMono_500Medium,
  ...Ionicons.font,
};
