import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/constants/theme';

type Props = { title: string; onDone: () => void; children: ReactNode };

/** A sheet with a row of pickers. Dismissing it is the same as Done. */
export function PickerSheet({ title, onDone, children }: Props): ReactNode {
  return (
    <Sheet title={title} onDismiss={onDone}>
      <View style={styles.pickers}>{children}</View>
      <Button label="Done" onPress={onDone} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pickers: { flexDirection: 'row', gap: SPACING.sm, marginBottom: SPACING.sm },
});
