import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, IconTile, ListCard, ListRow } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { joinDetails } from '@/localization';

import { useInvites } from '../hooks/useInvites';
import { countDaysLeft, formatCode } from '../invites';

export function PendingInvites(): ReactElement | null {
  const { t } = useTranslation('members', { keyPrefix: 'invite' });
  const navigation = useNavigation();
  const circleId = useCircle().id;
  const { data: invites } = useInvites();

  if (!invites?.length) {
    return null;
  }
  return (
    <ListCard>
      {invites.map((invite) => (
        <ListRow
          key={invite.id}
          leading={<IconTile icon="email-outline" />}
          title={invite.email ?? formatCode(invite.code)}
          subtitle={joinDetails(
            t(`roleTitles.${invite.role}`),
            t('daysLeft', { count: countDaysLeft(invite.expiresAt, new Date()) })
          )}
          trailing={<Icon name="share-variant-outline" />}
          onPress={() => navigation.navigate('InviteDetail', { circleId, inviteId: invite.id })}
        />
      ))}
    </ListCard>
  );
}
