import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Notice, QueryState, Screen, ScreenHeader } from '@/components/ui';
import { useCircle } from '@/features/circles';
import type { ScreenProps } from '@/navigation/types';
import { revokeInvite } from '@/services/api/endpoints/invites';

import { ConfirmedAction } from '../components/ConfirmedAction';
import { InviteCard } from '../components/InviteCard';
import { InviteTerms } from '../components/InviteTerms';
import { useInvites } from '../hooks/useInvites';

export function InviteDetailScreen({
  route,
  navigation,
}: ScreenProps<'InviteDetail'>): ReactElement {
  const { t } = useTranslation('members', { keyPrefix: 'invite' });
  const { personName } = useCircle();
  const invitesQuery = useInvites();
  const invite = invitesQuery.data?.find(({ id }) => id === route.params.inviteId);

  return (
    <Screen
      header={<ScreenHeader title={t('codeTitle')} subtitle={t('subtitle', { personName })} />}
    >
      {invite ? (
        <>
          <InviteCard invite={invite} />
          <Notice message={t('secrecyWarning', { personName })} />
          <InviteTerms invite={invite} />
          <ConfirmedAction
            action="revokeInvite"
            icon="close-circle-outline"
            sendRequest={(client, circleId) => revokeInvite(client, circleId, invite.id)}
            onSuccess={() => navigation.goBack()}
          />
        </>
      ) : (
        <QueryState query={invitesQuery}>
          {() => <EmptyState icon="email-check-outline" title={t('closed')} />}
        </QueryState>
      )}
    </Screen>
  );
}
