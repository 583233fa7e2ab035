import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Icon, ListCard, ListRow } from '@/components/ui';
import { useCurrentUser } from '@/store';

import { DisplayNameSheet } from './DisplayNameSheet';

export function ProfileSection(): ReactElement {
  const { t } = useTranslation('settings');
  const user = useCurrentUser();
  const [isEditing, setIsEditing] = useState(false);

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
      {isEditing && <DisplayNameSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
