import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui';
import { DisplayNameForm, useDisplayNameForm, useUpdateProfile } from '@/features/auth';

export function DisplayNameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const form = useDisplayNameForm();
  const update = useUpdateProfile();

  return (
    <FormSheet title={t('editName')} isDirty={form.formState.isDirty} onClose={onClose}>
      <DisplayNameForm
        form={form}
        submitLabel={t('common:save')}
        isSubmitting={update.isPending}
        onSubmit={(displayName) => update.mutate({ displayName }, { onSuccess: onClose })}
      />
    </FormSheet>
  );
}
