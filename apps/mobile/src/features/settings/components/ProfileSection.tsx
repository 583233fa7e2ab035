import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, BottomSheet, Icon, ListCard, ListRow } from '@/components/ui';
import { DisplayNameForm, useUpdateProfile } from '@/features/auth';
import { useCurrentUser } from '@/store';

export function ProfileSection(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const user = useCurrentUser();
  const update = useUpdateProfile();
  const [isEditing, setIsEditing] = useState(false);
  const stopEditing = (): void => setIsEditing(false);

  return (
    <>
      <ListCard>
        <ListRow
          accessibilityHint={t('editName')}
          leading={<Avatar name={user.displayName} tone="primary" />}
          title={user.displayName}
          subtitle={user.email}
          trailing={<Icon name="pencil-outline" />}
          onPress={() => setIsEditing(true)}
        />
      </ListCard>
      {isEditing && (
        <BottomSheet title={t('editName')} onClose={stopEditing}>
          <DisplayNameForm
            submitLabel={t('common:save')}
            isSubmitting={update.isPending}
            onSubmit={(displayName) => update.mutate({ displayName }, { onSuccess: stopEditing })}
          />
        </BottomSheet>
      )}
    </>
  );
}
