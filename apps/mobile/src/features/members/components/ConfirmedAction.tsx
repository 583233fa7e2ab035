import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, useToast } from '@/components/ui';
import { useCircle, useCircleMutation } from '@/features/circles';
import type { ApiClient } from '@/services/api/types';

interface ConfirmedActionProps extends Pick<ComponentProps<typeof Button>, 'icon' | 'variant'> {
  /** Selects the wording, which can mention the circle's person and `memberName`. */
  action: 'deleteCircle' | 'leaveCircle' | 'removeMember' | 'revokeInvite' | 'transferOwnership';
  memberName?: string;
  sendRequest: (client: ApiClient, circleId: string) => Promise<void>;
  onSuccess: () => void;
}

/** A button for a change to the circle that the user cannot undo. */
export function ConfirmedAction({
  action,
  memberName,
  sendRequest,
  onSuccess,
  icon,
  variant = 'dangerLink',
}: ConfirmedActionProps): ReactElement {
  const { t } = useTranslation('members');
  const names = { personName: useCircle().personName, memberName };
  const toast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  // The mutation's refetch removes this screen's subject, so `onSuccess` cannot wait for it.
  const mutation = useCircleMutation(async (client, circleId) => {
    await sendRequest(client, circleId);
    setIsConfirming(false);
    toast.showSuccess(t(`${action}.success`, names));
    onSuccess();
  });

  return (
    <>
      <Button
        label={t(`${action}.label`, names)}
        icon={icon}
        variant={variant}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t(`${action}.title`, names)}
          message={t(`${action}.message`, names)}
          confirmLabel={t(`${action}.confirm`)}
          isLoading={mutation.isPending}
          onConfirm={() => mutation.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
