import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useAuthorName } from '@/features/observations';

import { findRepeatedDose, isDoseCode, type DoseFields } from '../doses';
import { useDoseSchedule } from '../hooks/useDoseSchedule';
import { useDoseText } from '../hooks/useDoseText';

interface RepeatedDoseNoticeProps extends DoseFields {
  itemCode: string;
  /** Keeps a dose that is being edited from warning about itself. */
  id?: string;
}

/** Says who already recorded the dose that an observation may repeat, and when. */
export function RepeatedDoseNotice(row: RepeatedDoseNoticeProps): ReactElement | null {
  const { t } = useTranslation('medications', { keyPrefix: 'doses' });
  const { data: schedule } = useDoseSchedule();
  const { formatInstant } = useDoseText();
  const getAuthorName = useAuthorName();
  const dose = schedule && isDoseCode(row.itemCode) && findRepeatedDose(schedule, row);
  if (!dose) {
    return null;
  }

  const message = t(`warnings.${dose.outcome}`, {
    author: getAuthorName(dose),
    medication: dose.description ?? t('unnamedInSentence'),
    time: formatInstant(dose.observedAt),
  });
  return <Notice icon="alert-outline" tone="warning" message={message} />;
}
