import { useTranslation } from 'react-i18next';

import { findCatalogItem, OTHER_CODE, SYSTOLIC_CODE } from '@/features/catalog';

export function useItemLabel(): (itemCode: string) => string {
  const { t } = useTranslation(['review', 'catalog']);
  const labels: Record<string, string> = {
    [SYSTOLIC_CODE]: t('catalog:bloodPressure'),
    [OTHER_CODE]: t('picker.other'),
  };
  return (itemCode) => labels[itemCode] ?? findCatalogItem(itemCode)?.label ?? '';
}
