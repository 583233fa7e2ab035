import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '@/components/ui';
import { useServices } from '@/services/ServicesContext';

import { DisplayNameForm } from '../components/DisplayNameForm';
import { getDefaultUnits } from '../defaultUnits';
import { useDisplayNameForm } from '../hooks/useDisplayNameForm';
import { useUpdateProfile } from '../hooks/useProfile';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const defaultUnits = getDefaultUnits(useServices().locale.countryCode);
  const form = useDisplayNameForm();
  const updateProfile = useUpdateProfile();

  return (
    <Screen header={<ScreenHeader title={t('profileTitle')} />}>
      <DisplayNameForm
        form={form}
        submitLabel={t('common:continue')}
        isSubmitting={updateProfile.isPending}
        onSubmit={(displayName) => updateProfile.mutate({ displayName, ...defaultUnits })}
      />
    </Screen>
  );
}
