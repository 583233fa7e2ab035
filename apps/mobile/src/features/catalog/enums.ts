import type { IconName } from '@/components/ui';
import type { AdlLevel, Category, Severity } from '@/services/api/types';
import type { ToneName } from '@/theme';

export const CATEGORIES: Category[] = ['physical', 'nutrition', 'activity', 'mood', 'incident'];

export const SEVERITIES: Severity[] = ['none', 'mild', 'moderate', 'severe'];

export const ADL_LEVELS: AdlLevel[] = [
  'independent',
  'supervision',
  'limited',
  'extensive',
  'total',
];

export const CATEGORY_ICONS: Record<Category, IconName> = {
  physical: 'heart-pulse',
  nutrition: 'silverware-fork-knife',
  activity: 'walk',
  mood: 'head-heart-outline',
  incident: 'alert-circle-outline',
};

export const SEVERITY_TONES: Record<Severity, ToneName> = {
  none: 'neutral',
  mild: 'neutral',
  moderate: 'warning',
  severe: 'danger',
};
