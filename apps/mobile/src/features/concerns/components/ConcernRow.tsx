import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ConcernResponse } from '@/services/api/types';

import { ConcernHeader } from './ConcernHeader';

/** A concern in one row, which opens its detail screen. */
export function ConcernRow({ concern }: { concern: ConcernResponse }): ReactElement {
  const navigation = useNavigation();
  const params = { circleId: concern.circleId, concernId: concern.id };
  return (
    <ConcernHeader concern={concern} onPress={() => navigation.navigate('ConcernDetail', params)} />
  );
}
