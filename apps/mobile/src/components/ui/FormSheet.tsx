import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from './BottomSheet';
import { ConfirmSheet } from './ConfirmSheet';

interface FormSheetProps {
  title: string;
  isDirty: boolean;
  onClose: () => void;
}

/** A `BottomSheet` that asks before it closes an edited form. */
export function FormSheet({
  title,
  isDirty,
  onClose,
  children,
}: PropsWithChildren<FormSheetProps>): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <BottomSheet title={title} onClose={isDirty ? () => setIsConfirming(true) : onClose}>
      {children}
      {isConfirming && (
        <ConfirmSheet
          title={t('unsavedTitle')}
          message={t('unsavedMessage')}
          confirmLabel={t('unsavedAction')}
          onConfirm={onClose}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </BottomSheet>
  );
}
