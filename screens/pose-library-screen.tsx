import { type ReactNode, useState } from 'react';
import { type PoseFilter, PoseFilters } from '@/components/program/pose-filters';
import { PoseList } from '@/components/program/pose-list';
import { searchExercises } from '@/lib/program/search';
import type { StackScreenProps } from '@/navigation/types';

const EMPTY_FILTER: PoseFilter = { query: '', bodyArea: null };

export function PoseLibraryScreen({ navigation }: StackScreenProps<'PoseLibrary'>): ReactNode {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  return (
    <>
      <PoseFilters filter={filter} onChange={setFilter} />
      <PoseList
        exercises={searchExercises(filter.query, filter.bodyArea)}
        onOpenGuide={(exerciseId) => navigation.navigate('PoseGuide', { exerciseId })}
        onClearFilter={() => setFilter(EMPTY_FILTER)}
      />
    </>
  );
}
