import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryState, Screen, SectionHeading, Text } from '@/components/ui';
import { CircleHeader, useCircle, useMembers } from '@/features/circles';
import type { TabScreenProps } from '@/navigation/types';

import { ExitActions } from '../components/ExitActions';
import { MemberList } from '../components/MemberList';
import { PendingInvites } from '../components/PendingInvites';
import { PersonLinks } from '../components/PersonLinks';

export function MembersScreen({ navigation }: TabScreenProps<'Circle'>): ReactElement {
  const { t } = useTranslation('members');
  const { id: circleId, personName, role } = useCircle();
  const membersQuery = useMembers();

  return (
    <Screen header={<CircleHeader />}>
      <SectionHeading title={t('title', { personName })} />
      <QueryState query={membersQuery}>{(members) => <MemberList members={members} />}</QueryState>
      {role === 'owner' ? (
        <>
          <PendingInvites />
          <Button
            label={t('invite.action')}
            icon="account-plus-outline"
            onPress={() => navigation.navigate('Invite', { circleId })}
          />
        </>
      ) : (
        <Text variant="detail" color="textSecondary">
          {t('ownerInvitesHint')}
        </Text>
      )}
      <PersonLinks />
      <ExitActions />
    </Screen>
  );
}
