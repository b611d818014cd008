import Ionicons from '@expo/vector-icons/Ionicons';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { FONT_FAMILIES } from '@/constants/theme';

export const FONT_ASSETS = {
  ...Ionicons.font,
  [FONT_FAMILIES.medium]: Figtree_500Medium,
  [FONT_FAMILIES.semiBold]: Figtree_600SemiBold,
  [FONT_FAMILIES.bold]: Figtree_700Bold,
  [FONT_FAMILIES.extraBold]: Figtree_800ExtraBold,
};
