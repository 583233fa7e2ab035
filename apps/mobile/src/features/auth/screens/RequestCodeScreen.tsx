import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, Screen, ScreenHeader, Text } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';

import { EmailField } from '../components/EmailField';
import { useAuthRequests } from '../hooks/useAuthRequests';
import { createEmailSchema } from '../schemas';

export function RequestCodeScreen({ navigation, route }: ScreenProps<'RequestCode'>): ReactElement {
  const { purpose } = route.params;
  const { t } = useTranslation('auth');
  const { requestCode, addRetryToast } = useAuthRequests();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { email: route.params.email },
    resolver: zodResolver(z.object({ email: createEmailSchema(t) })),
  });
  const submitForm = addRetryToast(
    handleSubmit(async ({ email }) => {
      await requestCode(email);
      navigation.navigate('VerifyCode', { purpose, email });
    })
  );

  return (
    <Screen
      header={<ScreenHeader title={t(purpose)} />}
      footer={
        <Button label={t('sendCode')} isLoading={formState.isSubmitting} onPress={submitForm} />
      }
    >
      <Text color="textSecondary">{t('codeIntroduction')}</Text>
      <EmailField control={control} name="email" autoFocus onSubmitEditing={submitForm} />
    </Screen>
  );
}
