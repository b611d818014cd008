import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import {
  type ColorName,
  CONSTRAINED_FONT_SCALE,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/constants/theme';
import { useThemeColors } from '@/hooks/use-theme';

/** Larger text would break single words across lines on a small phone. */
const MAX_SCALED_FONT_SIZE = 36;
const MAX_FONT_SCALE = 2;

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Limits the font scale, for text in a shape that cannot grow. */
  isConstrained?: boolean;
};

export function Text({
  variant = 'text',
  color = 'foreground',
  isCentered,
  isConstrained,
  style,
  ...props
}: Props): ReactNode {
  const colors = useThemeColors();
  const variantStyle = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(
        isConstrained ? CONSTRAINED_FONT_SCALE : MAX_FONT_SCALE,
        MAX_SCALED_FONT_SIZE / variantStyle.fontSize,
      )}
      style={[variantStyle, { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
