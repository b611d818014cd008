import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import type { ChoiceProps } from '@/components/ui/segmented-control';
import { CONTROL_HEIGHT, FONT_FAMILIES, SPACING } from '@/constants/theme';
import { createThemedStyles, useThemeColors } from '@/hooks/use-theme';

/** The platform's picker: a wheel on iOS and a list on Android. It fills its share of a row. */
export function OptionPicker<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const colors = useThemeColors();
  return (
    <Card style={styles.card}>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={(_, index) => onChange(options[index].value)}
        dropdownIconColor={colors.foregroundSecondary}
        style={[styles.picker, styles.item]}
        itemStyle={styles.item}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} label={option.label} value={option.value} />
        ))}
      </Picker>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flex: 1, paddingHorizontal: SPACING.xs },
  picker: { minHeight: CONTROL_HEIGHT, borderWidth: 0, backgroundColor: colors.card },
  item: {
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 20,
    textAlign: 'center',
    color: colors.foreground,
  },
}));
