import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

type Props = { label: string; value?: string; isDestructive?: boolean; onPress: () => void };

export function ActionRow({ label, value, isDestructive, onPress }: Props): ReactNode {
  return (
    <Touchable aria-label={value ? `${label}, ${value}` : label} onPress={onPress}>
      <ListRow
        label={label}
        labelColor={isDestructive ? 'error' : 'foreground'}
        value={value && <Text color="foregroundSecondary">{value}</Text>}
        trailing={
          !isDestructive && <Icon name="chevron-forward" size={16} color="foregroundTertiary" />
        }
      />
    </Touchable>
  );
}
