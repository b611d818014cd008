import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { ColorName } from '@/constants/theme';
import { useThemeColors } from '@/hooks/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorName };

/** Icons are decorative: the control or text beside one carries its meaning. */
export function Icon({ name, size = 20, color = 'foreground' }: Props): ReactNode {
  const colors = useThemeColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
