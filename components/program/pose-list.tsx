import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThumbnailCard } from '@/components/program/thumbnail-card';
import { MessageBlock } from '@/components/ui/message-block';
import { SPACING } from '@/constants/theme';
import type { Exercise } from '@/lib/program/exercise';
import { getGuideVideoKey, getPosterKey } from '@/lib/program/media-keys';

type Props = {
  exercises: Exercise[];
  onOpenGuide: (exerciseId: string) => void;
  onClearFilter: () => void;
};

export function PoseList({ exercises, onOpenGuide, onClearFilter }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <FlatList
      data={exercises}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
      renderItem={({ item }) => (
        <ThumbnailCard
          posterKey={getPosterKey(getGuideVideoKey(item))}
          title={item.name}
          subtitle={item.sanskritName ?? item.bodyAreas.join(' · ')}
          onPress={() => onOpenGuide(item.id)}
        />
      )}
      ListEmptyComponent={
        <MessageBlock
          icon="search"
          title="No poses found"
          message="Try a shorter name or another body area."
          action={{ label: 'Show all poses', onPress: onClearFilter }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.screen },
});
