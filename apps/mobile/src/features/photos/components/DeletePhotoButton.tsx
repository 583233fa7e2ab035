import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, IconButton } from '@/components/ui';

interface DeletePhotoButtonProps {
  isDeleting: boolean;
  onConfirm: () => void;
}

export function DeletePhotoButton({ isDeleting, onConfirm }: DeletePhotoButtonProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        accessibilityLabel={t('delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('deleteTitle')}
          message={t('deleteMessage')}
          confirmLabel={t('common:delete')}
          isLoading={isDeleting}
          onConfirm={onConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
