import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Notice,
  Screen,
  ScreenHeader,
  UnsavedChangesGuard,
  useToast,
} from '@/components/ui';
import { useCircle, useCircleMutation } from '@/features/circles';
import { getLocalDate, useFormatters } from '@/localization';
import { removeMember, transferOwnership, updateMember } from '@/services/api/endpoints/members';
import type { MemberResponse } from '@/services/api/types';

import { AccessFields, type Access } from './AccessFields';
import { ConfirmedAction } from './ConfirmedAction';

export function MemberEditor({ member }: { member: MemberResponse & Access }): ReactElement {
  const { t } = useTranslation(['members', 'common']);
  const navigation = useNavigation();
  const toast = useToast();
  const { formatDate } = useFormatters();
  const { userId, displayName: memberName, role, sensitiveAccess } = member;
  const joinDate = formatDate(getLocalDate(new Date(member.joinedAt), useCircle().timeZone));
  const [access, setAccess] = useState<Access>({ role, sensitiveAccess });
  const isChanged = access.role !== role || access.sensitiveAccess !== sensitiveAccess;
  const update = useCircleMutation(updateMember);

  function saveAccess(): void {
    update.mutate(
      { userId, ...access },
      { onSuccess: () => toast.showSuccess(t('member.saved', { memberName })) }
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={memberName} subtitle={t('member.joined', { joinDate })} />}
      footer={
        isChanged && (
          <Button label={t('common:save')} isLoading={update.isPending} onPress={saveAccess} />
        )
      }
    >
      <AccessFields value={access} onChange={setAccess} />
      {role === 'contributor' && access.role === 'viewer' && (
        <Notice tone="warning" message={t('member.demotionWarning', { memberName })} />
      )}
      {!isChanged && (
        <>
          <ConfirmedAction
            action="transferOwnership"
            variant="secondary"
            icon="account-key-outline"
            memberName={memberName}
            sendRequest={(client, circleId) => transferOwnership(client, circleId, userId)}
            onSuccess={() => navigation.goBack()}
          />
          <ConfirmedAction
            action="removeMember"
            icon="account-remove-outline"
            memberName={memberName}
            sendRequest={(client, circleId) => removeMember(client, circleId, userId)}
            onSuccess={() => navigation.goBack()}
          />
        </>
      )}
      <UnsavedChangesGuard isActive={isChanged && !update.isPending} />
    </Screen>
  );
}
