import { useWindowDimensions } from 'react-native';
import { SPACING } from '@/constants/theme';

/** Returns the width between a screen's margins, so that drawings need no layout pass. */
export function useContentWidth(): number {
  return useWindowDimensions().width - 2 * SPACING.screen;
}
