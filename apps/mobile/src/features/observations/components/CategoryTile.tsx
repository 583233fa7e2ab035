import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui';
import { CATEGORY_ICONS } from '@/features/catalog';
import type { Category } from '@/services/api/types';

export function CategoryTile({ category }: { category: Category }): ReactElement {
  return <IconTile icon={CATEGORY_ICONS[category]} tone={category} />;
}
