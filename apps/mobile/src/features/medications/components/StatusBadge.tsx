import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';

import { STATUS_STYLES } from '../statusStyles';
import type { GroupStatus } from '../doseChecklist';

export function StatusBadge({ status }: { status: GroupStatus }): ReactElement {
  const { t } = useTranslation('medications');
  return <Badge label={t(`doses.statuses.${status}`)} tone={STATUS_STYLES[status].tone} />;
}
