import type { IconName } from '@/components/ui';
import { CATEGORY_ICONS } from '@/features/catalog';
import type { ConcernResponse } from '@/services/api/types';

const ICONS_BY_ITEM_CODE: Record<string, IconName> = {
  blood_glucose: 'water-outline',
  fever: 'thermometer',
  medication_change: 'pill',
  medication_error: 'pill',
  medication_missed: 'pill',
  medication_refused: 'pill',
  oxygen_saturation: 'lungs',
  respiratory_rate: 'lungs',
  shortness_of_breath: 'lungs',
  temperature: 'thermometer',
  weight: 'scale-bathroom',
};

export function getConcernIcon({ itemCode, category }: ConcernResponse): IconName {
  return ICONS_BY_ITEM_CODE[itemCode] ?? CATEGORY_ICONS[category];
}
