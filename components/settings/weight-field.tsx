import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { StyleSheet, type TextInputProps, View } from 'react-native';
import { FieldError } from '@/components/ui/field-error';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import type { WeightControl } from '@/hooks/use-weight-form';
import { WEIGHT_UNITS } from '@/lib/settings/weight';

type Props = Pick<TextInputProps, 'onSubmitEditing'> & {
  control: WeightControl;
  trailing: ReactNode;
};

export function WeightField({ control, ...fieldProps }: Props): ReactNode {
  const units = useWatch({ control, name: 'units' });
  return (
    <Controller
      control={control}
      name="weight"
      render={({ field: { ref, value, onChange }, fieldState }) => (
        <View style={styles.field}>
          <TextField
            ref={ref}
            aria-label={`Weight in ${WEIGHT_UNITS[units].symbol}`}
            placeholder="Not set"
            inputMode="decimal"
            enterKeyHint="done"
            value={value}
            onChangeText={onChange}
            isInvalid={fieldState.invalid}
            {...fieldProps}
          />
          <FieldError message={fieldState.error?.message} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
