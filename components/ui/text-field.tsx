import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { CONTROL_HEIGHT, FONT_FAMILIES, RADII, SPACING } from '@/constants/theme';
import { createThemedStyles, useThemeColors } from '@/hooks/use-theme';

type Props = Omit<TextInputProps, 'onFocus' | 'onBlur' | 'style'> & {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function TextField({ isInvalid, leading, trailing, ...props }: Props): ReactNode {
  const styles = useStyles();
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading}
      <TextInput
        maxFontSizeMultiplier={1.5}
        placeholderTextColor={colors.foregroundTertiary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...props}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: 6,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.outline,
  },
  focused: { borderColor: colors.primaryText },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT + 2,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 17,
    color: colors.foreground,
  },
}));
