import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import { BODY_AREAS, type BodyArea } from '@/lib/program/exercise';

export type PoseFilter = { query: string; bodyArea: BodyArea | null };

type Props = { filter: PoseFilter; onChange: (filter: PoseFilter) => void };

export function PoseFilters({ filter, onChange }: Props): ReactNode {
  const setQuery = (query: string): void => onChange({ ...filter, query });
  return (
    <View>
      <View style={styles.search}>
        <TextField
          aria-label="Search poses"
          placeholder="English or Sanskrit"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          value={filter.query}
          onChangeText={setQuery}
          leading={<Icon name="search" color="foregroundTertiary" />}
          trailing={
            filter.query !== '' && (
              <IconButton icon="close" label="Clear search" onPress={() => setQuery('')} />
            )
          }
        />
      </View>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Body area"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.areas}
      >
        {[null, ...BODY_AREAS].map((bodyArea) => {
          const isSelected = bodyArea === filter.bodyArea;
          const label = bodyArea ?? 'All poses';
          return (
            <Touchable
              key={label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange({ ...filter, bodyArea })}
              style={styles.area}
            >
              <Chip
                label={label}
                tone={isSelected ? 'filled' : 'neutral'}
                icon={isSelected ? 'checkmark' : undefined}
              />
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.xs },
  areas: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.xs },
  area: { justifyContent: 'center', minHeight: MIN_TOUCH_TARGET },
});
