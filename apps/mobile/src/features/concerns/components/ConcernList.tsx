import type { ReactElement } from 'react';

import { ListCard, Text } from '@/components/ui';
import type { ConcernResponse } from '@/services/api/types';

import { ConcernRow } from './ConcernRow';

interface ConcernListProps {
  concerns: ConcernResponse[];
  emptyMessage: string;
}

export function ConcernList({ concerns, emptyMessage }: ConcernListProps): ReactElement {
  if (concerns.length === 0) {
    return <Text color="textSecondary">{emptyMessage}</Text>;
  }
  return (
    <ListCard>
      {concerns.map((concern) => (
        <ConcernRow key={concern.id} concern={concern} />
      ))}
    </ListCard>
  );
}
