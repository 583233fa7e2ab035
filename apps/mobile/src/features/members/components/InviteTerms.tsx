import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListRow } from '@/components/ui';
import type { InviteResponse } from '@/services/api/types';

export function InviteTerms({ invite }: { invite: InviteResponse }): ReactElement {
  const { t } = useTranslation(['members', 'circles']);
  const { role, sensitiveAccess, email } = invite;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="account-outline" />}
        title={t(`circles:roles.${role}`)}
        subtitle={t(`access.${role}`)}
      />
      <ListRow
        leading={<IconTile icon={sensitiveAccess ? 'lock-open-variant-outline' : 'lock-outline'} />}
        title={t(sensitiveAccess ? 'access.sensitive' : 'access.notSensitive')}
      />
      {email && (
        <ListRow
          leading={<IconTile icon="email-outline" />}
          title={t('invite.emailed')}
          subtitle={email}
        />
      )}
    </ListCard>
  );
}
