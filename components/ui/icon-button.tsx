import type { ReactNode } from 'react';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { type ColorName, MIN_TOUCH_TARGET, RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

type Variant = 'plain' | 'tonal' | 'filled';

const ICON_STYLES: Record<Variant, { color: ColorName; size: number }> = {
  plain: { color: 'foregroundSecondary', size: 26 },
  tonal: { color: 'foreground', size: 22 },
  filled: { color: 'primaryForeground', size: 34 },
};

export type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: Variant;
  size?: number;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = MIN_TOUCH_TARGET,
  disabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, styles[variant], { width: size, height: size }]}
    >
      <Icon name={icon} {...ICON_STYLES[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  plain: {},
  tonal: { backgroundColor: colors.track },
  filled: { backgroundColor: colors.primary },
}));
