import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { type ColorName, RADII, SPACING } from '@/constants/theme';
import { useThemeColors } from '@/hooks/use-theme';

const TONES = {
  primary: { background: 'primaryContainer', content: 'primaryText' },
  neutral: { background: 'track', content: 'foregroundSecondary' },
  highlight: { background: 'highlightContainer', content: 'highlightText' },
  filled: { background: 'primary', content: 'primaryForeground' },
  media: { background: 'mediaLabel', content: 'primaryForeground' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

type Props = {
  label: string;
  tone?: keyof typeof TONES;
  isLarge?: boolean;
  icon?: IconName;
  leading?: ReactNode;
};

export function Chip({ label, tone = 'primary', isLarge, icon, leading }: Props): ReactNode {
  const colors = useThemeColors();
  const { background, content } = TONES[tone];
  return (
    <View style={[styles.chip, isLarge && styles.large, { backgroundColor: colors[background] }]}>
      {leading}
      {icon && <Icon name={icon} size={isLarge ? 18 : 15} color={content} />}
      <Text
        variant={isLarge ? 'label' : 'detailLabel'}
        color={content}
        isConstrained
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: 28,
    paddingHorizontal: 10,
    borderRadius: RADII.pill,
  },
  large: { minHeight: 36, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
