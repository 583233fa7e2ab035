import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { BottomSheet } from './BottomSheet';
import { UnsavedChangesSheet } from './UnsavedChangesSheet';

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
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <BottomSheet title={title} onClose={isDirty ? () => setIsConfirming(true) : onClose}>
      {children}
      {isConfirming && (
        <UnsavedChangesSheet onConfirm={onClose} onClose={() => setIsConfirming(false)} />
      )}
    </BottomSheet>
  );
}
