import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  /** Names what is lost or changed. */
  message: string;
  confirmLabel: string;
  confirmVariant?: 'danger' | 'primary';
  isLoading?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  isLoading,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      <Button
        label={confirmLabel}
        variant={confirmVariant}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={t('cancel')} variant="secondary" onPress={onClose} />
    </BottomSheet>
  );
}
