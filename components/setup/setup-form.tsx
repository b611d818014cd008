import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Poster } from '@/components/media/poster';
import { VoiceSampleButton } from '@/components/settings/voice-sample-button';
import { WeightField } from '@/components/settings/weight-field';
import { ListCard } from '@/components/ui/list-card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/theme';
import { useKeyboardVisible } from '@/hooks/use-keyboard-visible';
import { useSettings } from '@/hooks/use-runtime';
import type { WeightControl } from '@/hooks/use-weight-form';
import { WEIGHT_UNITS } from '@/lib/settings/weight';

const UNIT_OPTIONS = Object.entries(WEIGHT_UNITS).map(([value, { symbol }]) => ({
  value,
  label: symbol,
}));

type Props = { control: WeightControl };

export function SetupForm({ control }: Props): ReactNode {
  const { settings, updateSettings } = useSettings();
  const isKeyboardVisible = useKeyboardVisible();

  const unitControl = (
    <Controller
      control={control}
      name="units"
      render={({ field }) => (
        <SegmentedControl
          label="Units"
          options={UNIT_OPTIONS}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    />
  );

  return (
    <>
      {/* The welcome makes way for the keyboard, so that the field stays visible on any phone. */}
      {!isKeyboardVisible && (
        <>
          <Poster posterKey="tree_right" shape="custom" style={styles.poster} />
          <View style={styles.welcome}>
            <Text role="heading" variant="screenTitle">
              Welcome to Unfurl
            </Text>
            <Text color="foregroundSecondary">
              Thirty days of guided yoga. No account, nothing to pay, and no internet after today.
            </Text>
          </View>
        </>
      )}
      <View style={styles.field}>
        <View style={styles.fieldLabel}>
          <Text variant="label">Weight</Text>
          <Text variant="detail" color="foregroundTertiary">
            Optional, for calories
          </Text>
        </View>
        <WeightField control={control} trailing={<View style={styles.units}>{unitControl}</View>} />
      </View>
      <ListCard>
        <SwitchRow
          label="Voice guidance"
          value={settings.voiceOn}
          onChange={(voiceOn) => updateSettings({ voiceOn })}
        />
        <VoiceSampleButton />
      </ListCard>
      <Text variant="detail" color="foregroundTertiary">
        Move gently and stop if anything hurts. If you are pregnant, injured or unwell, ask your
        doctor first.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  poster: { flexGrow: 1, minHeight: 130, maxHeight: 340, borderRadius: RADII.media },
  welcome: { gap: SPACING.xs },
  field: { gap: SPACING.sm },
  units: { width: 100 },
  fieldLabel: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
