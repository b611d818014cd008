import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { type ColorName, CONTROL_HEIGHT, SPACING } from '@/constants/theme';

type Props = {
  label: string;
  labelColor?: ColorName;
  detail?: string;
  leading?: ReactNode;
  /** Moves below the label when both do not fit on one line. */
  value?: ReactNode;
  trailing?: ReactNode;
};

export function ListRow({ label, labelColor, detail, leading, value, trailing }: Props): ReactNode {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.content}>
        <View style={styles.labels}>
          <Text color={labelColor}>{label}</Text>
          {detail && (
            <Text variant="detail" color="foregroundTertiary">
              {detail}
            </Text>
          )}
        </View>
        {value}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: SPACING.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  labels: { flexShrink: 1 },
});
