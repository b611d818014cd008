import type { ReactNode } from 'react';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import {
  type ColorName,
  CONTROL_HEIGHT,
  MIN_TOUCH_TARGET,
  RADII,
  SPACING,
} from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

type Variant = 'filled' | 'destructive' | 'plain';

const CONTENT_COLORS: Record<Variant, ColorName> = {
  filled: 'primaryForeground',
  destructive: 'background',
  plain: 'primaryText',
};

type Props = { label: string; onPress: () => void; variant?: Variant; icon?: IconName };

export function Button({ label, onPress, variant = 'filled', icon }: Props): ReactNode {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, styles[variant]]}>
      {icon && <Icon name={icon} color={color} />}
      <Text
        variant="label"
        color={color}
        isCentered
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  filled: { backgroundColor: colors.primary },
  destructive: { backgroundColor: colors.error },
  plain: { minHeight: MIN_TOUCH_TARGET },
  label: { flexShrink: 1 },
}));
