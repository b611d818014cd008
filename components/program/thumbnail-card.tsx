import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Poster } from '@/components/media/poster';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

type Props = {
  posterKey: string;
  title: string;
  subtitle: string | null;
  accessibilityLabel?: string;
  /** Shown below the subtitle. */
  tag?: ReactNode;
  trailing?: ReactNode;
  isHighlighted?: boolean;
  onPress: () => void;
};

export function ThumbnailCard({
  posterKey,
  title,
  subtitle,
  accessibilityLabel = title,
  tag,
  trailing,
  isHighlighted,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress}>
      <Card style={[styles.card, isHighlighted && styles.highlighted]}>
        <Poster posterKey={posterKey} shape="thumbnail" />
        <View style={styles.content}>
          <View style={styles.labels}>
            <Text variant="label" maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
            {subtitle && (
              <Text variant="detail" color="foregroundTertiary" isConstrained>
                {subtitle}
              </Text>
            )}
            {tag}
          </View>
          {trailing}
        </View>
        <Icon name="chevron-forward" size={16} color="foregroundTertiary" />
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm },
  highlighted: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginLeft: SPACING.xs,
  },
  labels: { flexBasis: 108, flexGrow: 1, paddingRight: SPACING.xs },
}));
