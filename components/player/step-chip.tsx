import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { BreathCircle } from '@/components/player/breath-circle';
import { addHapticFeedback } from '@/components/player/player-button';
import { Chip } from '@/components/ui/chip';
import { Touchable } from '@/components/ui/touchable';
import { SIDE_LABELS } from '@/constants/labels';
import { MIN_TOUCH_TARGET } from '@/constants/theme';
import { usePlayback, usePlayer } from '@/hooks/use-player';
import { REST_EXTENSION_SEC } from '@/lib/player/reducer';
import { getCurrentStep, getPhasePosition } from '@/lib/player/selectors';

/** Shows what the step needs under its name: a rest extension, the current phase, or the side. */
export function StepChip(): ReactNode {
  const step = usePlayback(getCurrentStep);
  const phasePosition = usePlayback(useShallow(getPhasePosition));
  const extendRest = usePlayer((state) => state.extendRest);

  if (step.kind === 'rest') {
    return (
      <Touchable
        aria-label={`Add ${REST_EXTENSION_SEC} seconds`}
        onPress={addHapticFeedback(extendRest)}
        style={styles.button}
      >
        <Chip isLarge label={`+${REST_EXTENSION_SEC} s`} />
      </Touchable>
    );
  }
  if (phasePosition) {
    const { label, lungVolume, durationSec } = phasePosition.phase;
    const endMs = phasePosition.startMs + durationSec * 1000;
    return (
      <Chip
        isLarge
        label={label}
        leading={lungVolume && <BreathCircle lungVolume={lungVolume} endMs={endMs} />}
      />
    );
  }
  return step.side && <Chip isLarge label={SIDE_LABELS[step.side]} />;
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', minHeight: MIN_TOUCH_TARGET },
});
