import { useNavigation } from '@react-navigation/native';

import type { TabScreenProps } from '@/navigation/types';

export const useTabNavigation = useNavigation<TabScreenProps<'Dashboard'>['navigation']>;
