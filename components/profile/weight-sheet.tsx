import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WeightField } from '@/components/settings/weight-field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useSettings } from '@/hooks/use-runtime';
import { useWeightForm } from '@/hooks/use-weight-form';
import { WEIGHT_UNITS } from '@/lib/settings/weight';

type Props = { onClose: () => void };

/** Dismissing the sheet saves, so only Cancel discards what was typed. */
export function WeightSheet({ onClose }: Props): ReactNode {
  const { units } = useSettings().settings;
  const { control, saveWeight } = useWeightForm();
  const saveAndClose = (): void => saveWeight(onClose);
  return (
    <Sheet
      title="Your weight"
      message="Used only for calories. Leave it empty for an estimate."
      onDismiss={saveAndClose}
    >
      <WeightField
        control={control}
        onSubmitEditing={saveAndClose}
        trailing={
          <Text variant="label" color="foregroundTertiary" style={styles.unit}>
            {WEIGHT_UNITS[units].symbol}
          </Text>
        }
      />
      <Button label="Save" onPress={saveAndClose} />
      <Button label="Cancel" variant="plain" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  unit: { marginRight: SPACING.md },
});
