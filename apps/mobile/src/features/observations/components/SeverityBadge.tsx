import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import { SEVERITY_TONES } from '@/features/catalog';
import type { Severity } from '@/services/api/types';

export function SeverityBadge({ severity }: { severity: Severity | null | undefined }): ReactNode {
  const { t } = useTranslation('catalog');
  if (!severity || severity === 'none') {
    return null;
  }
  return <Badge label={t(`severities.${severity}`)} tone={SEVERITY_TONES[severity]} />;
}
