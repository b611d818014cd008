import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

type Props = { title: string; detail?: string; children: ReactNode };

export function Section({ title, detail, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <View style={styles.bar} />
          <Text role="heading" variant="label" style={styles.title}>
            {title}
          </Text>
        </View>
        {detail && (
          <Text variant="detail" color="foregroundTertiary">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  titleRow: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.sm },
  title: { flexShrink: 1 },
  bar: { width: 3, height: 15, borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
