import { useNavigation } from '@react-navigation/native';

import type { RootNavigation } from '@/navigation/types';
import { usePreference } from '@/store';

/** Returns a function that replaces the stack with a circle's tabs, or with the list for null. */
export function useOpenCircle(): (circleId: string | null) => void {
  const navigation = useNavigation<RootNavigation>();
  const [, setLastCircleId] = usePreference('lastCircleId');
  return (circleId) => {
    setLastCircleId(circleId);
    navigation.reset({
      routes: [circleId ? { name: 'CircleTabs', params: { circleId } } : { name: 'Circles' }],
    });
  };
}
