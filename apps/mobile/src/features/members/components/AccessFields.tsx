import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, OptionList, SectionHeading, SwitchRow } from '@/components/ui';
import type { InviteResponse } from '@/services/api/types';

export type Access = Pick<InviteResponse, 'role' | 'sensitiveAccess'>;

const ASSIGNABLE_ROLES: Access['role'][] = ['contributor', 'viewer'];

interface AccessFieldsProps {
  value: Access;
  onChange: (access: Access) => void;
}

export function AccessFields({ value, onChange }: AccessFieldsProps): ReactElement {
  const { t } = useTranslation(['members', 'circles']);
  return (
    <>
      <SectionHeading title={t('access.role')} />
      <ListCard>
        <OptionList
          accessibilityLabel={t('access.role')}
          options={ASSIGNABLE_ROLES.map((role) => ({
            value: role,
            label: t(`circles:roles.${role}`),
            description: t(`access.${role}`),
          }))}
          value={value.role}
          onChange={(role) => onChange({ ...value, role })}
        />
      </ListCard>
      <ListCard>
        <SwitchRow
          label={t('access.sensitive')}
          description={t('access.sensitiveHint')}
          value={value.sensitiveAccess}
          onChange={(sensitiveAccess) => onChange({ ...value, sensitiveAccess })}
        />
      </ListCard>
    </>
  );
}
