import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, Screen, ScreenHeader } from '@/components/ui';
import { useMembers } from '@/features/circles';
import type { ScreenProps } from '@/navigation/types';

import { MemberEditor } from '../components/MemberEditor';

export function MemberScreen({ route }: ScreenProps<'Member'>): ReactElement {
  const { t } = useTranslation('members', { keyPrefix: 'member' });
  const membersQuery = useMembers();
  const member = membersQuery.data?.find(({ userId }) => userId === route.params.userId);

  if (member && member.role !== 'owner') {
    return <MemberEditor member={{ ...member, role: member.role }} />;
  }
  return (
    <Screen header={<ScreenHeader title={member?.displayName ?? t('title')} />}>
      <QueryState query={membersQuery}>
        {() => <EmptyState icon="account-outline" title={t(member ? 'isOwner' : 'hasLeft')} />}
      </QueryState>
    </Screen>
  );
}
