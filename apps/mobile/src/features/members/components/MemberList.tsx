import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ListCard, ListRow } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { joinDetails } from '@/localization';
import type { MemberResponse } from '@/services/api/types';
import { useCurrentUser } from '@/store';
import type { ToneName } from '@/theme';

const AVATAR_TONES: ToneName[] = ['physical', 'activity', 'nutrition', 'mood', 'incident'];

export function MemberList({ members }: { members: MemberResponse[] }): ReactElement {
  const { t } = useTranslation(['members', 'circles']);
  const navigation = useNavigation();
  const circle = useCircle();
  const currentUser = useCurrentUser();

  return (
    <ListCard>
      {members.map(({ userId, displayName, role, sensitiveAccess }, index) => {
        const isCurrentUser = userId === currentUser.id;
        const openMember = (): void =>
          navigation.navigate('Member', { circleId: circle.id, userId });
        return (
          <ListRow
            key={userId}
            leading={<Avatar name={displayName} tone={AVATAR_TONES[index % AVATAR_TONES.length]} />}
            title={isCurrentUser ? t('currentUser', { name: displayName }) : displayName}
            subtitle={joinDetails(
              t(`circles:roles.${role}`),
              role !== 'owner' && sensitiveAccess && t('seesSensitive')
            )}
            onPress={circle.role === 'owner' && !isCurrentUser ? openMember : undefined}
          />
        );
      })}
    </ListCard>
  );
}
