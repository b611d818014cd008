import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

type Props = { children: ReactNode };

/** A card with a divider between its children. */
export function ListCard({ children }: Props): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingHorizontal: SPACING.lg },
  divider: { borderTopWidth: 1, borderTopColor: colors.outline },
}));
