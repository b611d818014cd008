import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { IconButton, type IconButtonProps } from '@/components/ui/icon-button';

export function addHapticFeedback(onPress: () => void): () => void {
  return () => {
    void impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  };
}

export function PlayerButton({ onPress, ...props }: IconButtonProps): ReactNode {
  return <IconButton onPress={addHapticFeedback(onPress)} {...props} />;
}
