import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

type Props = { points: string[] };

export function GuidePoints({ points }: Props): ReactNode {
  const styles = useStyles();
  return points.map((point, index) => (
    <View key={point} accessible style={styles.point}>
      <View style={styles.number}>
        <Text variant="small" color="primaryForeground" isConstrained>
          {index + 1}
        </Text>
      </View>
      <Text color="foregroundSecondary" style={styles.text}>
        {point}
      </Text>
    </View>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  point: { flexDirection: 'row', gap: SPACING.md },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  text: { flex: 1 },
}));
