import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';

type Props = { message: string | undefined };

export function FieldError({ message }: Props): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={18} color="error" />
      <Text variant="notice" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  message: { flex: 1 },
});
