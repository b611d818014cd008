import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_TARGET, RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

export type ChoiceProps<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Divides its parent's width equally between the options. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.content, isSelected && styles.selected]}>
              <Text
                variant="notice"
                color={isSelected ? 'foreground' : 'foregroundSecondary'}
                isConstrained
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADII.thumbnail + 2, backgroundColor: colors.track },
  segment: { flex: 1, height: MIN_TOUCH_TARGET, padding: 3 },
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.thumbnail,
  },
  selected: { backgroundColor: colors.raised, boxShadow: '0 1px 3px rgba(15, 23, 42, 0.2)' },
}));
