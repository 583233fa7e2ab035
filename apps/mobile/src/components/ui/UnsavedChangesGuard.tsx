import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

interface UnsavedChangesGuardProps {
  /** Must be false while saving, so that the navigation that follows a save is not intercepted. */
  isActive: boolean;
  onDiscard?: () => void;
}

/** Asks before the back button, the back gesture or a link closes an edited form. */
export function UnsavedChangesGuard({ isActive, onDiscard }: UnsavedChangesGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <ConfirmSheet
        title={t('unsavedTitle')}
        message={t('unsavedMessage')}
        confirmLabel={t('unsavedAction')}
        onConfirm={() => {
          onDiscard?.();
          navigation.dispatch(blockedAction);
        }}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
