import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '@/components/ui';

interface DiscardButtonProps {
  rowCount: number;
  isDisabled: boolean;
  onDiscard: () => void;
}

export function DiscardButton({
  rowCount,
  isDisabled,
  onDiscard,
}: DiscardButtonProps): ReactElement {
  const { t } = useTranslation('review');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('discard')}
        variant="secondary"
        isDisabled={isDisabled}
        onPress={rowCount > 0 ? () => setIsConfirming(true) : onDiscard}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('discardTitle', { count: rowCount })}
          message={t('discardMessage')}
          confirmLabel={t('discardConfirm')}
          onConfirm={onDiscard}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
