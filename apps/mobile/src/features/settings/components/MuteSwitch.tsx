import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui';
import { useCircle, useCircleMutation } from '@/features/circles';
import { updateMembership } from '@/services/api/endpoints/members';

export function MuteSwitch(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'notifications' });
  const { personName, isMuted } = useCircle();
  const update = useCircleMutation(updateMembership);
  return (
    <SwitchRow
      label={t('mute', { personName })}
      description={t('muteHint')}
      value={update.isPending ? update.variables.isMuted : isMuted}
      onChange={(value) => update.mutate({ isMuted: value })}
    />
  );
}
