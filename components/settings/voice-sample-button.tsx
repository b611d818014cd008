import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_TARGET } from '@/constants/theme';
import { useRuntime, useSettings } from '@/hooks/use-runtime';

const SAMPLE_TEXT = 'Stand tall, soften your shoulders, and take a slow breath in.';

export function VoiceSampleButton(): ReactNode {
  const { speaker } = useRuntime().services;
  const { speechRate } = useSettings().settings;

  async function speakSample(): Promise<void> {
    if (await speaker.isAvailable()) {
      speaker.stop();
      speaker.speak(SAMPLE_TEXT, speechRate);
    } else {
      showToast('This phone has no voice available', 'volume-mute');
    }
  }

  return (
    <Touchable onPress={speakSample} style={styles.button}>
      <Icon name="play-circle" color="primaryText" />
      <Text variant="notice" color="primaryText">
        Hear a sample
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: MIN_TOUCH_TARGET },
});
