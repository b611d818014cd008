import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { INTENSITY_DESCRIPTIONS, INTENSITY_LABELS } from '@/constants/labels';
import { useSettings } from '@/hooks/use-runtime';
import { INTENSITIES } from '@/lib/program/types';

const OPTIONS = INTENSITIES.map((value) => ({ value, label: INTENSITY_LABELS[value] }));

export function IntensitySelector(): ReactNode {
  const { settings, updateSettings } = useSettings();
  return (
    <View style={styles.selector}>
      <SegmentedControl
        label="Pace"
        options={OPTIONS}
        value={settings.intensity}
        onChange={(intensity) => updateSettings({ intensity })}
      />
      <Text variant="detail" color="foregroundTertiary" isCentered>
        {INTENSITY_DESCRIPTIONS[settings.intensity]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { gap: 6 },
});
