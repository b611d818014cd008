import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CountdownRing } from '@/components/player/countdown-ring';
import { StepChip } from '@/components/player/step-chip';
import { Entrance } from '@/components/ui/entrance';
import { Text } from '@/components/ui/text';
import { SPACING, TEXT_VARIANTS } from '@/constants/theme';
import { usePlayback } from '@/hooks/use-player';
import { useStepAnnouncement } from '@/hooks/use-step-announcement';
import { getCurrentStep } from '@/lib/player/selectors';

type Props = { isCompact: boolean };

export function StepDetails({ isCompact }: Props): ReactNode {
  const step = usePlayback(getCurrentStep);
  const stepStartCount = usePlayback((playback) => playback.stepStartCount);
  useStepAnnouncement();

  return (
    <Entrance key={stepStartCount} style={styles.details}>
      <View style={styles.heading}>
        <View style={styles.name}>
          {/* The name is large already, and must leave room for the ring. */}
          <Text
            role="heading"
            variant={isCompact ? 'figure' : 'display'}
            maxFontSizeMultiplier={1.1}
          >
            {step.name}
          </Text>
          <StepChip />
        </View>
        <CountdownRing size={isCompact ? 104 : 134} />
      </View>
      <ScrollView alwaysBounceVertical={false} persistentScrollbar>
        <Text color="foregroundSecondary" isConstrained style={styles.instruction}>
          {step.instruction}
        </Text>
      </ScrollView>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  details: { flexShrink: 1, gap: SPACING.sm, paddingHorizontal: SPACING.screen },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1, alignItems: 'flex-start', gap: 6 },
  // Reserving three lines keeps the video the same size from step to step.
  instruction: { minHeight: 3 * TEXT_VARIANTS.text.lineHeight },
});
