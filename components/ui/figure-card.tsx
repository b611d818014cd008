import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { formatInteger } from '@/lib/format';

type Props = { figures: { value: number; label: string; footer?: ReactNode }[] };

/** A row of large numbers with dividers. */
export function FigureCard({ figures }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {figures.map(({ value, label, footer }, index) => (
        <View
          key={label}
          accessible
          role="summary"
          style={[styles.figure, index > 0 && styles.divider]}
        >
          <Text variant="figure" isConstrained>
            {formatInteger(value)}
          </Text>
          <Text variant="detail" color="foregroundTertiary" isCentered isConstrained>
            {label}
          </Text>
          {footer}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', paddingVertical: SPACING.lg },
  figure: { flex: 1, alignItems: 'center' },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.outline },
}));
