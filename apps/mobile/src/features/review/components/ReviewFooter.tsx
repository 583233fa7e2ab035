import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdaptiveRow, Button, ConfirmSheet } from '@/components/ui';

interface ReviewFooterProps {
  rowCount: number;
  isPending: boolean;
  onSave: () => void;
  onDiscard: () => void;
}

export function ReviewFooter({
  rowCount,
  isPending,
  onSave,
  onDiscard,
}: ReviewFooterProps): ReactElement {
  const { t } = useTranslation('review');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <AdaptiveRow weights={[1, 2]}>
        <Button
          label={t('discard')}
          variant="secondary"
          isDisabled={isPending}
          onPress={rowCount > 0 ? () => setIsConfirming(true) : onDiscard}
        />
        <Button
          label={t('saveAll')}
          isLoading={isPending}
          isDisabled={rowCount === 0}
          onPress={onSave}
        />
      </AdaptiveRow>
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
