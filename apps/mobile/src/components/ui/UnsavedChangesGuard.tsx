import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { UnsavedChangesSheet } from './UnsavedChangesSheet';

interface UnsavedChangesGuardProps {
  /** Must be false while saving, so that the navigation that follows a save is not intercepted. */
  isActive: boolean;
  onDiscard?: () => void;
}

/** Asks before the back button, the back gesture or a link closes an edited form. */
export function UnsavedChangesGuard({ isActive, onDiscard }: UnsavedChangesGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <UnsavedChangesSheet
        onConfirm={() => {
          onDiscard?.();
          navigation.dispatch(blockedAction);
        }}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
