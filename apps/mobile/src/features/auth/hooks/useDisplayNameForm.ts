import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCurrentUser } from '@/store';

export function useDisplayNameForm(): UseFormReturn<{ displayName: string }> {
  const { t } = useTranslation('auth');
  return useForm({
    defaultValues: { displayName: useCurrentUser().displayName },
    resolver: zodResolver(
      z.object({ displayName: z.string().trim().min(1, t('displayNameRequired')) })
    ),
  });
}
