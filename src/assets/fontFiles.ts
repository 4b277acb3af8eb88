// Each weight comes from its own path: the packages' roots would bundle every weight.
import { Fredoka_500Medium } from '@expo-google-fonts/fredoka/500Medium';
import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_800ExtraBold } from '@expo-google-fonts/outfit/800ExtraBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Emblems } from './emblems';

export const FONT_FILES = {
  Fredoka_500Medium,
  Fredoka_600SemiBold,
  Outfit_400Regular,
  Outfit_600SemiBold,
  Outfit_800ExtraBold,
  ...MaterialCommunityIcons.font,
  ...Emblems.font,
};
