import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

interface UnsavedChangesSheetProps {
  onConfirm: () => void;
  onClose: () => void;
}

export function UnsavedChangesSheet(props: UnsavedChangesSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('unsavedTitle')}
      message={t('unsavedMessage')}
      confirmLabel={t('unsavedAction')}
      {...props}
    />
  );
}
