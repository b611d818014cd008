import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { VoiceSampleButton } from '@/components/settings/voice-sample-button';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import { useSettings } from '@/hooks/use-runtime';
import { useThemeColors } from '@/hooks/use-theme';
import { SPEECH_RATE_RANGE } from '@/lib/settings/schema';

export function SpeechRateSlider(): ReactNode {
  const colors = useThemeColors();
  const { settings, updateSettings } = useSettings();
  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <Text style={styles.label}>Speech rate · {settings.speechRate.toFixed(1)}×</Text>
        <VoiceSampleButton />
      </View>
      <Slider
        accessibilityLabel="Speech rate"
        minimumValue={SPEECH_RATE_RANGE.min}
        maximumValue={SPEECH_RATE_RANGE.max}
        step={0.1}
        value={settings.speechRate}
        // The native slider reports 32-bit floats, such as 0.699999988.
        onValueChange={(value) => updateSettings({ speechRate: Math.round(value * 10) / 10 })}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.inactive}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  label: { paddingVertical: SPACING.sm },
  slider: { height: MIN_TOUCH_TARGET },
});
