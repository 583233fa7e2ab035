import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { z } from 'zod';

import {
  Button,
  FormTextField,
  Notice,
  Screen,
  ScreenHeader,
  SegmentedControl,
  UnsavedChangesGuard,
  useToast,
} from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { sendSupportRequest } from '@/services/api/endpoints/account';
import { MAX_SUPPORT_MESSAGE_LENGTH } from '@/services/api/limits';
import type { SupportTopic } from '@/services/api/types';
import { useCurrentUser, useUserStores } from '@/store';

const TOPICS: SupportTopic[] = ['question', 'problem', 'feedback'];

export function SupportScreen({ navigation }: ScreenProps<'Support'>): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'support' });
  const { apiClient } = useUserStores();
  const { email } = useCurrentUser();
  const toast = useToast();
  const [topic, setTopic] = useState<SupportTopic>('question');
  const messageSchema = z
    .string()
    .trim()
    .min(1, t('messageRequired'))
    .max(MAX_SUPPORT_MESSAGE_LENGTH, t('messageTooLong', { count: MAX_SUPPORT_MESSAGE_LENGTH }));
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { message: '' },
    resolver: zodResolver(z.object({ message: messageSchema })),
  });
  const request = useMutation({
    mutationFn: (message: string) =>
      sendSupportRequest(apiClient, {
        topic,
        message,
        device: `${Platform.OS} ${Platform.Version}`,
      }),
    onSuccess: () => {
      toast.showSuccess(t('sent'));
      navigation.goBack();
    },
    onError: toast.showError,
  });
  const submitForm = handleSubmit(({ message }) => request.mutate(message));

  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      footer={<Button label={t('send')} isLoading={request.isPending} onPress={submitForm} />}
    >
      <SegmentedControl
        accessibilityLabel={t('topic')}
        options={TOPICS.map((value) => ({ value, label: t(`topics.${value}`) }))}
        value={topic}
        onChange={setTopic}
      />
      <FormTextField
        control={control}
        name="message"
        label={t('message')}
        hint={t('messageHint', { email })}
        multiline
        inputStyle={styles.message}
      />
      <Notice message={t('medicalDisclaimer')} />
      <UnsavedChangesGuard isActive={formState.isDirty && !request.isPending} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: 160 },
});
